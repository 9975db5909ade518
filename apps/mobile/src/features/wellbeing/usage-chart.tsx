import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getWeekday, type IsoDate } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { RADIUS, Row, SPACING, Text, Touchable, useTheme } from '../../ui';
import type { ScreenTimeDay } from './use-screen-time';

const CHART_HEIGHT = 104;
const MIN_BAR_HEIGHT = 4;

interface UsageChartProps {
  days: ScreenTimeDay[];
  selectedDate: IsoDate;
  onSelect(date: IsoDate): void;
}

export function UsageChart({ days, selectedDate, onSelect }: UsageChartProps): ReactNode {
  const { t, formatDate, formatDuration, formatWeekday } = useLocalization();
  const { colors } = useTheme();
  const maxMinutes = Math.max(1, ...days.map((day) => day.totalMinutes));
  return (
    <Row
      gap={0}
      role="radiogroup"
      aria-label={t('wellbeing.screenTime.title')}
      style={styles.chart}
    >
      {days.map(({ date, totalMinutes }) => {
        const isSelected = date === selectedDate;
        const height = Math.max(MIN_BAR_HEIGHT, (totalMinutes / maxMinutes) * CHART_HEIGHT);
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            label={`${formatDate(date, 'short')}, ${formatDuration(totalMinutes)}`}
            onPress={() => onSelect(date)}
            style={styles.day}
          >
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  { height, backgroundColor: colors.primary, opacity: isSelected ? 1 : 0.25 },
                ]}
              />
            </View>
            <Text
              variant="caption"
              color={isSelected ? 'text' : 'textMuted'}
              weight={isSelected ? 'semibold' : 'regular'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {formatWeekday(getWeekday(date))}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { marginHorizontal: -SPACING.sm },
  day: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  track: { height: CHART_HEIGHT, width: '62%', justifyContent: 'flex-end' },
  bar: { borderRadius: RADIUS.small - 2 },
});
