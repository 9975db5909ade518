import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { SPACING } from '../theme/tokens';
import { Card } from './card';
import { Divider } from './divider';

/** A card with a divider between each two of its children. */
export function ListCard({ children, ...props }: ViewProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card {...props} isPadded={false}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider inset={SPACING.lg} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
