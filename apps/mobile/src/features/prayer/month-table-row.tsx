import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import type { PrayerDay } from '../../domain/prayer';
import { FRIDAY, getDayOfMonth, getWeekday } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { Row, Text, useTheme } from '../../ui';
import { CELL_PROPS, COLUMNS, tableStyles } from './month-table-layout';

interface MonthTableRowProps extends Pick<ViewProps, 'onLayout'> {
  day: PrayerDay;
  tz: string;
  isToday: boolean;
}

export function MonthTableRow({ day, tz, isToday, onLayout }: MonthTableRowProps): ReactNode {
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
      onLayout={onLayout}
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
          color={!isToday && day.estimatedTimes.includes(name) ? 'accent' : color}
          isTabular
          style={tableStyles.cell}
        >
          {formatTime(day[name], tz, { omitDayPeriod: true })}
        </Text>
      ))}
    </Row>
  );
}
