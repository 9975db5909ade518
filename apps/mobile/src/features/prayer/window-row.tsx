import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PrayerWindow } from '../../domain/prayer';
import { useLocalization } from '../../i18n';
import { Icon, Row, SPACING, Text } from '../../ui';

export function WindowRow({ window, tz }: { window: PrayerWindow; tz: string }): ReactNode {
  const { t, formatTime } = useLocalization();
  const color = window.kind === 'forbidden' ? 'danger' : 'accent';
  const [start, end] = [window.start, window.end].map((time) =>
    formatTime(time, tz, { omitDayPeriod: true }),
  );
  return (
    <Row accessible gap={SPACING.md} style={styles.row}>
      <View style={styles.icon}>
        <Icon
          icon={window.kind === 'forbidden' ? ProhibitIcon : SparkleIcon}
          size={18}
          color={color}
        />
      </View>
      <View style={styles.texts}>
        <Row style={styles.line}>
          <Text variant="label" color={color} style={styles.name}>
            {t(`prayer.windows.${window.name}`)}
          </Text>
          <Text variant="label" color={color} isTabular>
            {t('prayer.timeRange', { start, end })}
          </Text>
        </Row>
        {window.name === 'sunset' && (
          <Text variant="caption" color="textMuted">
            {t('prayer.asrStillDue')}
          </Text>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  icon: { width: 24, alignItems: 'center' },
  texts: { flex: 1 },
  line: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
  name: { flexShrink: 1 },
});
