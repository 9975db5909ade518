import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';
import type { LocationSetting } from '../../domain/location';
import { calculatePrayerDay } from '../../domain/prayer';
import { type IsoDate, listMonthDates } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { prayerSettingsValue, useValue } from '../../store';
import { Divider, Row, SPACING, Text } from '../../ui';
import { ESTIMATE_MARK } from './estimate-mark';
import { CELL_PROPS, COLUMNS, ROW_HEIGHT, tableStyles } from './month-table-layout';
import { MonthTableRow } from './month-table-row';
import { TimesNotes } from './times-notes';

/** The rows that stay in view above today's when the table opens. */
const CONTEXT_ROW_COUNT = 6;

interface MonthTableProps {
  /** Any date in the month. */
  date: IsoDate;
  today: IsoDate;
  location: LocationSetting;
}

export function MonthTable({ date, today, location }: MonthTableProps): ReactNode {
  const { t } = useLocalization();
  const settings = useValue(prayerSettingsValue);
  const dates = listMonthDates(date);
  const days = dates.map((monthDate) => calculatePrayerDay(monthDate, location, settings));
  const estimatedTimes = new Set(days.flatMap((day) => day.estimatedTimes));
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToRow({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const y = Math.max(0, layout.y - CONTEXT_ROW_COUNT * ROW_HEIGHT);
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <>
      <Row gap={0} aria-hidden style={tableStyles.row}>
        <View style={tableStyles.dateCell} />
        {COLUMNS.map((name) => (
          <Text
            key={name}
            {...CELL_PROPS}
            color="textMuted"
            style={[tableStyles.cell, styles.headerCell]}
          >
            {t(`prayer.names.${name}`) + (estimatedTimes.has(name) ? ESTIMATE_MARK : '')}
          </Text>
        ))}
      </Row>
      <Divider />
      <ScrollView key={dates[0]} ref={scrollViewRef}>
        <View style={styles.notes}>
          <TimesNotes days={days} location={location} />
        </View>
        {days.map((day) => (
          <MonthTableRow
            key={day.date}
            day={day}
            tz={location.tz}
            isToday={day.date === today}
            onLayout={day.date === today ? scrollToRow : undefined}
          />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  headerCell: { fontSize: 11 },
  notes: { gap: SPACING.sm, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
});
