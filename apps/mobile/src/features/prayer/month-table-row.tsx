import type { ReactNode } from 'react';
import type { PrayerDay } from '../../domain/prayer';
import { FRIDAY, getDayOfMonth, getWeekday } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { Row, Text, useTheme } from '../../ui';
import { getEstimateMark } from './estimate-mark';
import { CELL_PROPS, COLUMNS, tableStyles } from './month-table-layout';

interface MonthTableRowProps {
  day: PrayerDay;
  tz: string;
  isToday: boolean;
}

export function MonthTableRow({ day, tz, isToday }: MonthTableRowProps): ReactNode {
  const { t, formatDate, formatDigits, formatTime, formatWeekday } = useLocalization();
  const { colors } = useTheme();
  const weekday = getWeekday(day.date);
  const color = isToday ? 'onPrimary' : 'text';
  const spokenTimes = COLUMNS.map(
    (name) => `${t(`prayer.names.${name}`)} ${formatTime(day[name], tz)}`,
  );
  return (
    <Row
      gap={0}
      accessible
      role="row"
      aria-label={[formatDate(day.date, 'full'), ...spokenTimes].join(', ')}
      style={[
        tableStyles.row,
        weekday === FRIDAY && { backgroundColor: colors.primarySubtle },
        isToday && { backgroundColor: colors.primary },
      ]}
    >
      <Text
        {...CELL_PROPS}
        align="start"
        weight="semibold"
        color={color}
        style={tableStyles.dateCell}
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
          style={tableStyles.cell}
        >
          {formatTime(day[name], tz, { omitDayPeriod: true }) + getEstimateMark(day, name)}
        </Text>
      ))}
    </Row>
  );
}
