import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PRAYERS } from '../../domain/prayer';
import { getPrayerState, type PrayerLog } from '../../domain/prayer-log';
import { getDayOfMonth, type IsoDate } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, Text, Touchable, useTheme } from '../../ui';
import { StateDot } from './state-dot';

/** A week stacks a day's five dots; a month wraps them into rows of three and two. */
const DOT_SIZES = { week: 18, month: 11 };
const MONTH_DOT_GAP = 1;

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
  const states = PRAYERS.map(
    (prayer) =>
      ({ prayer, state: isFuture ? 'unmarked' : getPrayerState(log, date, prayer) }) as const,
  );
  const spokenStates = states.map(
    ({ prayer, state }) => `${t(`prayer.names.${prayer}`)}: ${t(`prayerLog.states.${state}`)}`,
  );
  return (
    <Touchable
      label={[formatDate(date, 'long'), ...spokenStates].join(', ')}
      aria-selected={isSelected}
      disabled={isFuture}
      onPress={onPress}
      style={[styles.day, { borderColor: isSelected ? colors.primary : 'transparent' }]}
    >
      <Text
        variant="label"
        weight="semibold"
        color={isSelected ? 'primary' : 'text'}
        maxFontSizeMultiplier={1.3}
      >
        {formatDigits(getDayOfMonth(date))}
      </Text>
      <View style={styles[period]}>
        {states.map(({ prayer, state }) => (
          <StateDot key={prayer} state={state} size={DOT_SIZES[period]} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    alignItems: 'center',
    gap: 2,
    minHeight: MIN_TOUCH_SIZE,
    paddingTop: 2,
    paddingBottom: SPACING.xs,
    borderRadius: RADIUS.small,
    borderWidth: 1.5,
  },
  week: { gap: SPACING.xs },
  month: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: MONTH_DOT_GAP,
    width: 3 * DOT_SIZES.month + 2 * MONTH_DOT_GAP + 1,
  },
});
