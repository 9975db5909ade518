import type { ReactNode } from 'react';
import { getGregorianMonthRange, getWeekRange, listRangeDates } from '../../domain/calendar';
import { countPrayerStates } from '../../domain/prayer-log';
import { addDays, type IsoDate } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { useToday } from '../../store';
import { Card, PeriodHeader, SPACING } from '../../ui';
import { DayGrid, Legend, useWeekCountryCode } from '../calendar';
import { LogDay } from './log-day';
import { StateDots } from './state-dots';
import { usePrayerLog } from './use-prayer-log';

const LEGEND_STATES = ['prayed', 'missed', 'madeUp', 'excused'] as const;

interface PeriodCardProps {
  period: 'week' | 'month';
  /** The card shows the period that contains it. */
  selectedDate: IsoDate;
  onSelect(date: IsoDate): void;
}

export function PeriodCard({ period, selectedDate, onSelect }: PeriodCardProps): ReactNode {
  const { t, formatDate, formatDigits } = useLocalization();
  const today = useToday();
  const countryCode = useWeekCountryCode();
  const getRange = period === 'week' ? getWeekRange : getGregorianMonthRange;
  const range = getRange(selectedDate, countryCode);
  const log = usePrayerLog(range);
  const counts = countPrayerStates(
    log,
    listRangeDates(range).filter((date) => date <= today),
  );

  const selectPeriod = (date: IsoDate): void => {
    const { end } = getRange(date, countryCode);
    onSelect(end < today ? end : today);
  };

  return (
    <Card isPadded={false} style={{ padding: SPACING.xs }}>
      <PeriodHeader
        period={period}
        title={
          period === 'week'
            ? `${formatDate(range.start, 'dayMonth')} – ${formatDate(range.end, 'dayMonth')}`
            : formatDate(selectedDate, 'monthYear')
        }
        isNextDisabled={range.end >= today}
        onPrevious={() => selectPeriod(addDays(range.start, -1))}
        onNext={() => selectPeriod(addDays(range.end, 1))}
      />
      <DayGrid
        range={range}
        renderDay={(date) => (
          <LogDay
            log={log}
            date={date}
            period={period}
            isFuture={date > today}
            isSelected={date === selectedDate}
            onPress={() => onSelect(date)}
          />
        )}
      />
      <Legend
        items={LEGEND_STATES.filter((state) => state === 'prayed' || counts[state] > 0).map(
          (state) => ({
            label: `${t(`prayerLog.states.${state}`)} ${formatDigits(counts[state])}`,
            marker: <StateDots states={[state]} />,
          }),
        )}
      />
    </Card>
  );
}
