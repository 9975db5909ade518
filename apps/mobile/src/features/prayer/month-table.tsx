import { LegendList } from '@legendapp/list/react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocationSetting } from '../../domain/location';
import { calculatePrayerDay } from '../../domain/prayer';
import { type IsoDate, listMonthDates } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { prayerSettingsValue, useValue } from '../../store';
import { Divider, Row, SPACING, Text } from '../../ui';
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
  const { t, direction } = useLocalization();
  const settings = useValue(prayerSettingsValue);
  const dates = listMonthDates(date);
  const days = dates.map((monthDate) => calculatePrayerDay(monthDate, location, settings));
  const firstVisibleIndex = dates.indexOf(today) - CONTEXT_ROW_COUNT;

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
            {t(`prayer.names.${name}`)}
          </Text>
        ))}
      </Row>
      <Divider />
      <LegendList
        key={dates[0]}
        testID="month-table"
        data={days}
        rtl={direction === 'rtl'}
        recycleItems
        drawDistance={ROW_HEIGHT}
        estimatedItemSize={ROW_HEIGHT}
        getFixedItemSize={() => ROW_HEIGHT}
        initialScrollIndex={firstVisibleIndex > 0 ? firstVisibleIndex : undefined}
        keyExtractor={(day) => day.date}
        renderItem={({ item }) => (
          <MonthTableRow day={item} tz={location.tz} isToday={item.date === today} />
        )}
        ListHeaderComponent={
          <View style={styles.notes}>
            <TimesNotes days={days} location={location} />
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  headerCell: { fontSize: 11 },
  notes: { gap: SPACING.sm, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
});
