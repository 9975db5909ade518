import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';
import type { LocationSetting } from '../../domain/location';
import { calculatePrayerDay } from '../../domain/prayer';
import { FRIDAY, getDayOfMonth, getWeekday, type IsoDate, listMonthDates } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { prayerSettingsValue, useValue } from '../../store';
import { Divider, RADIUS, Row, SPACING, Text, useTheme } from '../../ui';
import { getEstimateMark } from './estimate-mark';
import { TimesNotes } from './times-notes';

const COLUMNS = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
const ROW_HEIGHT = 38;
/** The rows that stay in view above today's when the table opens. */
const CONTEXT_ROW_COUNT = 6;
/** Seven columns share the width of the screen. */
const CELL_PROPS = {
  variant: 'caption',
  align: 'center',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.3,
} as const;

interface MonthTableProps {
  /** Any date in the month. */
  date: IsoDate;
  today: IsoDate;
  location: LocationSetting;
}

export function MonthTable({ date, today, location }: MonthTableProps): ReactNode {
  const { t, formatDate, formatDigits, formatTime, formatWeekday } = useLocalization();
  const { colors } = useTheme();
  const settings = useValue(prayerSettingsValue);
  const days = listMonthDates(date).map((monthDate) =>
    calculatePrayerDay(monthDate, location, settings),
  );
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollToRow = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    scrollViewRef.current?.scrollTo({
      y: Math.max(0, layout.y - CONTEXT_ROW_COUNT * ROW_HEIGHT),
      animated: false,
    });

  return (
    <>
      <Row gap={0} aria-hidden style={[styles.row, styles.header]}>
        <View style={styles.dateCell} />
        {COLUMNS.map((name) => (
          <Text
            key={name}
            {...CELL_PROPS}
            color="textMuted"
            style={[styles.cell, styles.headerCell]}
          >
            {t(`prayer.names.${name}`)}
          </Text>
        ))}
      </Row>
      <Divider />
      <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        <TimesNotes days={days} location={location} />
        <View>
          {days.map((day) => {
            const weekday = getWeekday(day.date);
            const color = day.date === today ? 'onPrimary' : 'text';
            const spokenTimes = COLUMNS.map(
              (name) => `${t(`prayer.names.${name}`)} ${formatTime(day[name], location.tz)}`,
            );
            return (
              <Row
                key={day.date}
                gap={0}
                accessible
                role="row"
                onLayout={day.date === today ? scrollToRow : undefined}
                aria-label={[formatDate(day.date, 'full'), ...spokenTimes].join(', ')}
                style={[
                  styles.row,
                  weekday === FRIDAY && { backgroundColor: colors.primarySubtle },
                  day.date === today && { backgroundColor: colors.primary },
                ]}
              >
                <Text
                  {...CELL_PROPS}
                  align="start"
                  weight="semibold"
                  color={color}
                  style={styles.dateCell}
                >
                  {`${formatDigits(getDayOfMonth(day.date))} ${formatWeekday(weekday)}`}
                </Text>
                {COLUMNS.map((name) => (
                  <Text
                    key={name}
                    {...CELL_PROPS}
                    weight="medium"
                    color={color}
                    isTabular
                    style={styles.cell}
                  >
                    {formatTime(day[name], location.tz, { omitDayPeriod: true }) +
                      getEstimateMark(day, name)}
                  </Text>
                ))}
              </Row>
            );
          })}
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.sm },
  header: { marginHorizontal: SPACING.sm },
  row: { minHeight: ROW_HEIGHT, borderRadius: RADIUS.small },
  dateCell: { flex: 1.35, paddingStart: SPACING.sm },
  cell: { flex: 1 },
  headerCell: { fontSize: 11 },
});
