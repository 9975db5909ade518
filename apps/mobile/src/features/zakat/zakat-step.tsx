import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, SPACING, Text } from '../../ui';

interface ZakatStepProps {
  label: string;
  /** How `amount` was calculated. */
  formula?: string;
  amount: string;
  isTotal?: boolean;
}

export function ZakatStep({ label, formula, amount, isTotal = false }: ZakatStepProps): ReactNode {
  const weight = isTotal ? 'semibold' : 'regular';
  return (
    <Row accessible style={styles.step}>
      <View style={styles.labels}>
        <Text weight={weight}>{label}</Text>
        {formula ? (
          <Text variant="caption" color="textMuted">
            {formula}
          </Text>
        ) : null}
      </View>
      <Text weight={weight} isTabular style={styles.amount}>
        {amount}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: 0 },
  labels: { flexGrow: 1, flexBasis: 120 },
  amount: { flexShrink: 1 },
});
