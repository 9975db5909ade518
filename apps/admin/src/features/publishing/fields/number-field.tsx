import { NumberInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useField } from './use-field';

interface NumberFieldProps {
  path: string;
  label: string;
  isOptional?: boolean;
}

export function NumberField({ path, label, isOptional = false }: NumberFieldProps): ReactNode {
  const { value = '', setValue, getError } = useField<number | string>(path, isOptional);
  return (
    <NumberInput
      label={label}
      placeholder={isOptional ? 'Optional' : undefined}
      w={160}
      hideControls
      allowDecimal={false}
      allowNegative={false}
      allowLeadingZeros={false}
      value={value}
      error={getError()}
      onChange={(number) => setValue(number === '' ? undefined : Number(number))}
    />
  );
}
