import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { SPACING } from '../theme/tokens';

/** Lays its children out along the reading direction, centred vertically. */
export function Row({
  gap = SPACING.sm,
  style,
  ...props
}: ViewProps & { gap?: number }): ReactNode {
  return (
    <View
      {...props}
      style={[{ flexDirection: 'row', alignItems: 'center', columnGap: gap, rowGap: gap }, style]}
    />
  );
}
