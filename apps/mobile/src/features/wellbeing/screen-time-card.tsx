import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { IsoDate } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { Banner, Button, Card, Divider, RADIUS, Skeleton, SPACING, Text } from '../../ui';
import { AppUsageRow } from './app-usage-row';
import { UsageChart } from './usage-chart';
import { useScreenTime } from './use-screen-time';

const TOP_APP_COUNT = 3;

export function ScreenTimeCard(): ReactNode {
  const { t, formatDate, formatDuration, joinDetails } = useLocalization();
  const { days, hasFailed, reloadDays } = useScreenTime();
  const [selectedDate, setSelectedDate] = useState<IsoDate | null>(null);
  const selectedDay = days.find((day) => day.date === selectedDate) ?? days.at(-1);

  if (hasFailed) {
    const retryAction = { label: t('common.retry'), onPress: reloadDays };
    return (
      <Banner tone="danger" message={t('wellbeing.screenTime.failed')} actions={[retryAction]} />
    );
  }
  if (!selectedDay) return <Skeleton height={220} radius={RADIUS.card} />;

  const { date, totalMinutes, appUsages } = selectedDay;
  return (
    <Card>
      <View>
        <Text variant="label" color="textMuted">
          {joinDetails(
            t('wellbeing.screenTime.title'),
            selectedDay === days.at(-1) ? t('common.today') : formatDate(date, 'short'),
          )}
        </Text>
        <Text variant="title">{formatDuration(totalMinutes)}</Text>
      </View>
      <UsageChart days={days} selectedDate={date} onSelect={setSelectedDate} />
      {appUsages.length > 0 && <Divider />}
      {appUsages.slice(0, TOP_APP_COUNT).map((usage) => (
        <AppUsageRow key={usage.app.packageName} {...usage} />
      ))}
      {appUsages.length > TOP_APP_COUNT && (
        <Button
          variant="plain"
          label={t('wellbeing.screenTime.showAll')}
          onPress={() => router.push(`/wellbeing/usage?date=${date}`)}
          style={{ marginVertical: -SPACING.sm }}
        />
      )}
    </Card>
  );
}
