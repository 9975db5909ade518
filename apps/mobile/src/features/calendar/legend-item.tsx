import type { ReactNode } from 'react';
import { Row, SPACING, Text } from '../../ui';

/** Names the marker in `children`. */
export function LegendItem({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Row gap={SPACING.xs}>
      {children}
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Row>
  );
}
