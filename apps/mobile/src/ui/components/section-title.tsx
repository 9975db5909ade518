import type { ReactNode } from 'react';
import { SPACING } from '../theme/tokens';
import { Text } from './text';

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text
      role="heading"
      weight="semibold"
      style={{ marginTop: SPACING.sm, paddingHorizontal: SPACING.xs }}
    >
      {children}
    </Text>
  );
}
