import type { ReactNode } from 'react';
import { getLocationLabel } from '../../domain/location';
import { addMonths } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { Deferred, PeriodHeader, Screen } from '../../ui';
import { WithLocation } from '../location';
import { MonthTable } from './month-table';
import { useDateParameter } from './use-date-parameter';

export function TimetableScreen(): ReactNode {
  const { t, language, formatDate } = useLocalization();
  const { date, today, setDate } = useDateParameter();
  const title = t('prayer.timetable.title');
  return (
    <WithLocation title={title}>
      {(location) => (
        <Screen title={title} subtitle={getLocationLabel(location, language)} isScrollable={false}>
          <PeriodHeader
            period="month"
            title={formatDate(date, 'monthYear')}
            onPrevious={() => setDate(addMonths(date, -1))}
            onNext={() => setDate(addMonths(date, 1))}
          />
          <Deferred>
            <MonthTable date={date} today={today} location={location} />
          </Deferred>
        </Screen>
      )}
    </WithLocation>
  );
}
