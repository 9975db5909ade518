import type { ReactNode } from 'react';
import { FeatureCard, SPACING, Text } from '../../ui';

interface TotalCardProps {
  label: string;
  total: string;
  note: string;
}

export function TotalCard({ label, total, note }: TotalCardProps): ReactNode {
  return (
    <FeatureCard accessible aria-live="polite" style={{ gap: SPACING.xs }}>
      <Text variant="label" weight="medium" color="gold">
        {label}
      </Text>
      <Text variant="title" color="onImage" isTabular>
        {total}
      </Text>
      <Text variant="label" color="onImage">
        {note}
      </Text>
    </FeatureCard>
  );
}
