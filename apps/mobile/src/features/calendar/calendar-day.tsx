import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  type CalendarSystem,
  type EventOptions,
  getFastingDay,
  listEvents,
} from '../../domain/calendar';
import { convertToHijriDate } from '../../domain/hijri';
import { getDayOfMonth, type IsoDate } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { MIN_TOUCH_SIZE, RADIUS, Row, Text, Touchable, useTheme } from '../../ui';
import { DayMarker, MARKER_SIZE, type MarkerName } from './day-marker';

interface CalendarDayProps {
  date: IsoDate;
  system: CalendarSystem;
  options: EventOptions;
  isToday: boolean;
  isSelected: boolean;
  onSelect(date: IsoDate): void;
}

/** Memoized, so that selecting a day renders two cells rather than the month. */
export const CalendarDay = memo(function CalendarDay({
  date,
  system,
  options,
  isToday,
  isSelected,
  onSelect,
}: CalendarDayProps): ReactNode {
  const { t, formatDate, formatDigits, formatHijriDate } = useLocalization();
  const { colors } = useTheme();
  const hijriDate = convertToHijriDate(date, options.hijriSettings);
  const events = listEvents(date, options);
  const fastingDay = getFastingDay(date, options.hijriSettings);
  const dayNumbers = { hijri: hijriDate.day, gregorian: getDayOfMonth(date) };
  const markerNames: MarkerName[] = events.map(({ isNight }) => (isNight ? 'night' : 'event'));
  if (fastingDay) markerNames.push(fastingDay.ruling === 'forbidden' ? 'forbidden' : 'fast');
  const label = [
    formatDate(date, 'long'),
    formatHijriDate(hijriDate),
    isToday && t('common.today'),
    ...events.map(({ name }) => t(`calendar.events.${name}`)),
    fastingDay && t(`calendar.rulings.${fastingDay.ruling}`),
  ];
  const restingBackground = events.length > 0 ? colors.accentSubtle : 'transparent';

  return (
    <Touchable
      label={label.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => onSelect(date)}
      style={[
        styles.day,
        {
          backgroundColor: isSelected ? colors.primary : restingBackground,
          borderColor: isToday ? colors.primary : 'transparent',
        },
      ]}
    >
      <Text
        weight="semibold"
        color={isSelected ? 'onPrimary' : 'text'}
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {formatDigits(dayNumbers[system])}
      </Text>
      <Text
        variant="caption"
        color={isSelected ? 'onPrimary' : 'textMuted'}
        align="center"
        maxFontSizeMultiplier={1.2}
        style={styles.otherDay}
      >
        {formatDigits(dayNumbers[system === 'hijri' ? 'gregorian' : 'hijri'])}
      </Text>
      {markerNames.length > 0 && (
        <Row gap={2} style={styles.markers}>
          {markerNames.map((name) => (
            <DayMarker key={name} name={name} color={isSelected ? 'onPrimary' : undefined} />
          ))}
        </Row>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  day: {
    minHeight: MIN_TOUCH_SIZE,
    paddingBottom: MARKER_SIZE + 3,
    borderRadius: RADIUS.small,
    borderWidth: 1.5,
  },
  otherDay: { marginTop: -4 },
  markers: { height: MARKER_SIZE, marginBottom: -MARKER_SIZE, justifyContent: 'center' },
});
