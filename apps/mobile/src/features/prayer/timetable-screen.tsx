import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { getLocationLabel } from '../../domain/location';
import { addMonths } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { IconButton, Row, Screen, SPACING, Text } from '../../ui';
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
          <Row style={{ paddingHorizontal: SPACING.xs }}>
            <IconButton
              icon={CaretLeftIcon}
              size={20}
              color="primary"
              isDirectional
              label={t('prayer.timetable.previousMonth')}
              onPress={() => setDate(addMonths(date, -1))}
            />
            <Text role="heading" variant="heading" align="center" style={{ flex: 1 }}>
              {formatDate(date, 'monthYear')}
            </Text>
            <IconButton
              icon={CaretRightIcon}
              size={20}
              color="primary"
              isDirectional
              label={t('prayer.timetable.nextMonth')}
              onPress={() => setDate(addMonths(date, 1))}
            />
          </Row>
          <MonthTable date={date} today={today} location={location} />
        </Screen>
      )}
    </WithLocation>
  );
}
