import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type Prayer, PRAYERS } from '../../domain/prayer';
import { getPrayerState, type PrayerLog, type PrayerState } from '../../domain/prayer-log';
import { getDayOfMonth, type IsoDate } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, Text, Touchable, useTheme } from '../../ui';
import { formatPrayerName } from '../prayer';
import { StateDots } from './state-dots';
import { StateRing } from './state-ring';

interface LogDayProps {
  log: PrayerLog;
  date: IsoDate;
  period: 'week' | 'month';
  isFuture: boolean;
  isSelected: boolean;
  onPress(): void;
}

export function LogDay({
  log,
  date,
  period,
  isFuture,
  isSelected,
  onPress,
}: LogDayProps): ReactNode {
  const { t, formatDate, formatDigits } = useLocalization();
  const { colors } = useTheme();
  const getState = (prayer: Prayer): PrayerState =>
    isFuture ? 'unmarked' : getPrayerState(log, date, prayer);
  const spokenStates = PRAYERS.map(
    (prayer) => `${formatPrayerName(prayer, t)}: ${t(`prayerLog.states.${getState(prayer)}`)}`,
  );
  const dayNumber = (
    <Text
      variant="label"
      weight="semibold"
      color={isSelected ? 'primary' : 'text'}
      maxFontSizeMultiplier={1.2}
    >
      {formatDigits(getDayOfMonth(date))}
    </Text>
  );
  return (
    <Touchable
      label={[formatDate(date, 'long'), ...spokenStates].join(', ')}
      aria-selected={isSelected}
      disabled={isFuture}
      onPress={onPress}
      style={[styles.day, { borderColor: isSelected ? colors.primary : 'transparent' }]}
    >
      {period === 'month' ? (
        <StateRing states={PRAYERS.map(getState)}>{dayNumber}</StateRing>
      ) : (
        <>
          {dayNumber}
          <StateDots states={PRAYERS.map(getState)} />
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.small,
    borderWidth: 1.5,
  },
});
