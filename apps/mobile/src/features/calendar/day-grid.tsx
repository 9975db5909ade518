import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type DateRange, listWeeks } from '../../domain/calendar';
import { getWeekday, type IsoDate } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { Row, SPACING, Text } from '../../ui';
import { useWeekCountryCode } from './use-week-country-code';

interface DayGridProps {
  range: DateRange;
  renderDay(date: IsoDate): ReactNode;
}

/** Seven columns under their weekday names. Days outside `range` stay blank. */
export function DayGrid({ range, renderDay }: DayGridProps): ReactNode {
  const { formatWeekday } = useLocalization();
  const weeks = listWeeks(range, useWeekCountryCode());
  return (
    <View style={styles.grid}>
      <Row aria-hidden gap={0} style={styles.weekdays}>
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            variant="caption"
            color="textMuted"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.1}
            style={styles.cell}
          >
            {formatWeekday(getWeekday(date))}
          </Text>
        ))}
      </Row>
      {weeks.map((week) => (
        <Row key={week[0]} gap={2} style={styles.week}>
          {week.map((date) => (
            <View key={date} style={styles.cell}>
              {date >= range.start && date <= range.end && renderDay(date)}
            </View>
          ))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 2 },
  weekdays: { paddingVertical: SPACING.xs },
  week: { alignItems: 'stretch' },
  cell: { flex: 1 },
});
