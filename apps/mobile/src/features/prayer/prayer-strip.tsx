import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  getPrayerName,
  listPrayerOccurrences,
  type PrayerDay,
  type PrayerOccurrence,
} from '../../domain/prayer';
import { useLocalization } from '../../i18n';
import { Icon, RADIUS, Row, SPACING, Text, useTheme } from '../../ui';
import { getEstimateMark } from './estimate-mark';
import { PRAYER_ICONS } from './prayer-icons';

/** Below this window width, five 24-hour times at body size would touch. */
const COMPACT_WIDTH = 360;

interface PrayerStripProps {
  day: PrayerDay;
  tz: string;
  /** Is highlighted if it falls on `day`, and dims the prayers before it. */
  next?: PrayerOccurrence;
}

/** The five prayers of one day, side by side. */
export function PrayerStrip({ day, tz, next }: PrayerStripProps): ReactNode {
  const { t, formatTime } = useLocalization();
  const { colors } = useTheme();
  const isCompact = useWindowDimensions().width < COMPACT_WIDTH;
  return (
    <Row gap={0}>
      {listPrayerOccurrences(day).map(({ prayer, date, time }) => {
        const isNext = next?.prayer === prayer && next.date === date;
        const unselectedColor = next && time < next.time ? 'textMuted' : 'text';
        const color = isNext ? 'onPrimary' : unselectedColor;
        return (
          <View key={prayer} style={[styles.prayer, isNext && { backgroundColor: colors.primary }]}>
            <Text
              variant="caption"
              weight="medium"
              color={color}
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {t(`prayer.names.${getPrayerName(prayer, date)}`) + getEstimateMark(day, prayer)}
            </Text>
            <Icon icon={PRAYER_ICONS[prayer]} size={22} color={color} weight="duotone" />
            <Text
              variant={isCompact ? 'label' : 'body'}
              weight="semibold"
              color={color}
              align="center"
              isTabular
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {formatTime(time, tz, { omitDayPeriod: true })}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  prayer: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm + 2,
    borderRadius: RADIUS.button,
  },
});
