import type { ReactNode } from 'react';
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
import { Icon, MIN_TOUCH_SIZE, RADIUS, Row, Text, Touchable, useTheme } from '../../ui';
import { getEventMarker, getFastingMarker, MARKERS } from './markers';

const MARKER_SIZE = 12;

interface CalendarDayProps {
  date: IsoDate;
  system: CalendarSystem;
  options: EventOptions;
  isToday: boolean;
  isSelected: boolean;
  onPress(): void;
}

export function CalendarDay({
  date,
  system,
  options,
  isToday,
  isSelected,
  onPress,
}: CalendarDayProps): ReactNode {
  const { t, formatDate, formatDigits, formatHijriDate } = useLocalization();
  const { colors } = useTheme();
  const hijriDate = convertToHijriDate(date, options.hijriSettings);
  const events = listEvents(date, options);
  const fastingDay = getFastingDay(date, options.hijriSettings);
  const dayNumbers = { hijri: hijriDate.day, gregorian: getDayOfMonth(date) };
  const markerNames = [
    ...events.map(getEventMarker),
    ...(fastingDay ? [getFastingMarker(fastingDay)] : []),
  ];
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
      onPress={onPress}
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
      <Row gap={2} style={styles.markers}>
        {markerNames.map((name) => (
          <Icon
            key={name}
            {...MARKERS[name]}
            color={isSelected ? 'onPrimary' : MARKERS[name].color}
            size={MARKER_SIZE}
          />
        ))}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    minHeight: MIN_TOUCH_SIZE,
    paddingBottom: 3,
    borderRadius: RADIUS.small,
    borderWidth: 1.5,
  },
  otherDay: { marginTop: -4 },
  markers: { height: MARKER_SIZE, justifyContent: 'center' },
});
