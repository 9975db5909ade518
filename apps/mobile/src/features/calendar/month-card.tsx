import type { ReactNode } from 'react';
import {
  type CalendarSystem,
  getGregorianMonthRange,
  getHijriMonthRange,
} from '../../domain/calendar';
import { convertToHijriDate } from '../../domain/hijri';
import { addDays, type IsoDate } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { useToday } from '../../store';
import { Card, Deferred, PeriodHeader, SPACING } from '../../ui';
import { CalendarDay } from './calendar-day';
import { DayGrid } from './day-grid';
import { DayMarker, MARKER_NAMES } from './day-marker';
import { Legend } from './legend';
import { useEventOptions } from './use-event-options';

interface MonthCardProps {
  system: CalendarSystem;
  /** The card shows the month that contains it. */
  selectedDate: IsoDate;
  onSelect(date: IsoDate): void;
}

export function MonthCard({ system, selectedDate, onSelect }: MonthCardProps): ReactNode {
  const { t, formatDate, formatDigits, formatHijriMonth } = useLocalization();
  const today = useToday();
  const options = useEventOptions();
  const { hijriSettings } = options;

  const getRange = system === 'hijri' ? getHijriMonthRange : getGregorianMonthRange;
  const range = getRange(selectedDate, hijriSettings);
  const selectMonth = (date: IsoDate): void => {
    const { start, end } = getRange(date, hijriSettings);
    onSelect(today >= start && today <= end ? today : start);
  };

  const formatHijriMonthYear = (date: IsoDate): string => {
    const { year, month } = convertToHijriDate(date, hijriSettings);
    return `${formatHijriMonth(month)} ${formatDigits(year)}`;
  };
  const formatSpan = (formatMonth: (date: IsoDate) => string): string =>
    [...new Set([formatMonth(range.start), formatMonth(range.end)])].join(' – ');
  const titles = {
    hijri: formatSpan(formatHijriMonthYear),
    gregorian: formatSpan((date) => formatDate(date, 'monthYear')),
  };

  return (
    <Card isPadded={false} style={{ padding: SPACING.xs }}>
      <PeriodHeader
        period="month"
        title={titles[system]}
        subtitle={titles[system === 'hijri' ? 'gregorian' : 'hijri']}
        onPrevious={() => selectMonth(addDays(range.start, -1))}
        onNext={() => selectMonth(addDays(range.end, 1))}
      />
      <DayGrid
        range={range}
        renderDay={(date) => (
          <CalendarDay
            date={date}
            system={system}
            options={options}
            isToday={date === today}
            isSelected={date === selectedDate}
            onSelect={onSelect}
          />
        )}
      />
      <Deferred>
        <Legend
          items={MARKER_NAMES.map((name) => ({
            label: t(`calendar.legend.${name}`),
            marker: <DayMarker name={name} />,
          }))}
        />
      </Deferred>
    </Card>
  );
}
