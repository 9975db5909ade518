import type { RakahRow } from '@islamic-all-one/content';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../../i18n';
import { RADIUS, Row, SPACING, Text, useTheme } from '../../../ui';

const UNIT_COLORS = {
  fard: { background: 'primary', content: 'onPrimary' },
  witr: { background: 'accentSubtle', content: 'accent' },
  sunnah: { background: 'primarySubtle', content: 'primary' },
  optional: { background: 'background', content: 'textMuted' },
} as const;

export function RakahRowView({ row }: { row: RakahRow }): ReactNode {
  const { t, formatDigits } = useLocalization();
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Text role="heading" weight="semibold">
        {t(`learning.rakahs.prayers.${row.prayer}`)}
      </Text>
      <Row style={styles.units}>
        {row.units.map(({ kind, rakahCount }, index) => {
          const { background, content } = UNIT_COLORS[kind];
          return (
            <View
              key={index}
              accessible
              style={[styles.unit, { backgroundColor: colors[background] }]}
            >
              <Text variant="heading" color={content}>
                {formatDigits(rakahCount)}
              </Text>
              <Text variant="caption" weight="medium" color={content}>
                {t(`learning.rakahs.kinds.${kind}`)}
              </Text>
            </View>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  units: { flexWrap: 'wrap', gap: SPACING.xs },
  unit: { minWidth: '23%', alignItems: 'center', padding: SPACING.xs, borderRadius: RADIUS.small },
});
