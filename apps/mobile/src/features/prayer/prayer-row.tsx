import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPrayerName, type Prayer, type PrayerDay } from '../../domain/prayer';
import { getLocalDate } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { prayerSettingsValue, useValue } from '../../store';
import { Icon, SPACING, Text, Touchable, useTheme } from '../../ui';
import { ALERT_TYPE_ICONS } from '../alerts';
import { getEstimateMark } from './estimate-mark';
import { formatOffset } from './format-offset';
import { PRAYER_ICONS } from './prayer-icons';
import { TimeText } from './time-text';

interface PrayerRowProps {
  day: PrayerDay;
  prayer: Prayer;
  tz: string;
  isNext: boolean;
  onPress(): void;
}

export function PrayerRow({ day, prayer, tz, isNext, onPress }: PrayerRowProps): ReactNode {
  const { t, formatDate, formatTime, joinDetails } = useLocalization();
  const { colors } = useTheme();
  const { alerts, offsets } = useValue(prayerSettingsValue);
  const alertType = alerts[prayer];
  const name = t(`prayer.names.${getPrayerName(prayer, day.date)}`);
  const time = formatTime(day[prayer], tz);
  const localDate = getLocalDate(day[prayer], tz);
  const notes = [
    isNext && t('prayer.next'),
    offsets[prayer] !== 0 && formatOffset(offsets[prayer], t),
    // In a northern summer, Isha and even Maghrib can fall after midnight.
    localDate !== day.date && formatDate(localDate, 'dayMonth'),
  ].filter(Boolean);

  return (
    <Touchable
      label={[name, time, ...notes, t(`prayer.alertStates.${alertType}`)].join(', ')}
      onPress={onPress}
      style={[styles.row, isNext && { backgroundColor: colors.primarySubtle }]}
    >
      <Icon icon={PRAYER_ICONS[prayer]} color="primary" weight="duotone" />
      <View style={styles.texts}>
        <Text weight="semibold" maxFontSizeMultiplier={1.5}>
          {name + getEstimateMark(day, prayer)}
        </Text>
        {notes.length > 0 && (
          <Text variant="caption" color="textMuted">
            {joinDetails(...notes)}
          </Text>
        )}
      </View>
      <TimeText time={day[prayer]} tz={tz} />
      <Icon
        icon={ALERT_TYPE_ICONS[alertType]}
        size={22}
        color={alertType === 'azan' ? 'primary' : 'textMuted'}
        weight={alertType === 'azan' ? 'fill' : 'regular'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
  },
  texts: { flex: 1 },
});
