import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, SPACING, Text } from '../../ui';

interface LegendProps {
  items: { label: string; marker: ReactNode }[];
}

/** Names the markers of a `DayGrid`. */
export function Legend({ items }: LegendProps): ReactNode {
  return (
    <Row style={styles.legend}>
      {items.map(({ label, marker }) => (
        <Row key={label} gap={SPACING.xs}>
          {marker}
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    padding: SPACING.sm,
  },
});
