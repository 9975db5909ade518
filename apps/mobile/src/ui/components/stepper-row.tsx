import type { ComponentProps, ReactNode } from 'react';
import { ListRow } from './list-row';
import { Stepper } from './stepper';

type StepperRowProps = Omit<ComponentProps<typeof Stepper>, 'label'> & {
  title: string;
  subtitle?: string;
};

export function StepperRow({ title, subtitle, ...stepperProps }: StepperRowProps): ReactNode {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={<Stepper {...stepperProps} label={title} />}
    />
  );
}
