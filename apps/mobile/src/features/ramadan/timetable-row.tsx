import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, Row, SPACING, Text, useTheme } from '../../ui';

/** The relative widths of the day, date, sehri and iftar columns. */
const COLUMN_WIDTHS = [1, 2.6, 1.6, 1.4];
const FIRST_TIME_COLUMN = 2;

interface TimetableRowProps {
  cells: string[];
  /** What a screen reader says for the whole row. */
  label?: string;
  variant: 'header' | 'today' | 'past' | 'future';
  isShaded?: boolean;
}

const VARIANT_COLORS = {
  header: 'textMuted',
  today: 'onPrimary',
  past: 'textMuted',
  future: 'text',
} as const;

export function TimetableRow({
  cells,
  label,
  variant,
  isShaded = false,
}: TimetableRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      accessible
      aria-label={label}
      gap={SPACING.xs}
      style={[
        styles.row,
        isShaded && { backgroundColor: colors.background },
        variant === 'today' && { backgroundColor: colors.primary },
      ]}
    >
      {cells.map((cell, index) => (
        <Text
          key={index}
          variant={variant === 'header' ? 'caption' : 'label'}
          weight={index >= FIRST_TIME_COLUMN ? 'semibold' : 'regular'}
          color={VARIANT_COLORS[variant]}
          align={index >= FIRST_TIME_COLUMN ? 'end' : 'start'}
          isTabular={index >= FIRST_TIME_COLUMN}
          maxFontSizeMultiplier={1.5}
          style={{ flex: COLUMN_WIDTHS[index] }}
        >
          {cell}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md, paddingVertical: 10, borderRadius: RADIUS.small },
});
