import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { IsoDate } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { Banner, Button, Card, Divider, Row, Skeleton, SPACING, Text } from '../../ui';
import { AppIcon } from './app-icon';
import { useInstalledApps } from './queries';
import { UsageChart } from './usage-chart';
import { type ScreenTimeDay, useScreenTime } from './use-screen-time';

const COLLAPSED_APP_COUNT = 3;

export function ScreenTimeCard(): ReactNode {
  const { t, formatDate, formatDuration, joinDetails } = useLocalization();
  const { days, hasFailed, retry } = useScreenTime();
  const apps = useInstalledApps();
  const [selectedDate, setSelectedDate] = useState<IsoDate | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedDay = days.find((day) => day.date === selectedDate) ?? days.at(-1);

  if (hasFailed || apps.isError) {
    const retryAction = {
      label: t('common.retry'),
      onPress: hasFailed ? retry : () => void apps.refetch(),
    };
    return (
      <Banner tone="danger" message={t('wellbeing.screenTime.failed')} actions={[retryAction]} />
    );
  }
  if (!selectedDay || !apps.data) return <Skeleton height={220} radius={20} />;

  // The launcher and the system's own windows are not among the apps, so they do not count.
  const listUsage = ({ minutesByPackage }: ScreenTimeDay) =>
    apps.data
      .map((app) => ({ app, minutes: minutesByPackage[app.packageName] ?? 0 }))
      .filter(({ minutes }) => minutes > 0)
      .sort((a, b) => b.minutes - a.minutes);
  const sumMinutes = (day: ScreenTimeDay): number =>
    listUsage(day).reduce((sum, { minutes }) => sum + minutes, 0);
  const usage = listUsage(selectedDay);

  return (
    <Card>
      <View>
        <Text variant="label" color="textMuted">
          {joinDetails(
            t('wellbeing.screenTime.title'),
            selectedDay === days.at(-1) ? t('common.today') : formatDate(selectedDay.date, 'short'),
          )}
        </Text>
        <Text variant="title">{formatDuration(sumMinutes(selectedDay))}</Text>
      </View>
      <UsageChart
        days={days.map((day) => ({ date: day.date, totalMinutes: sumMinutes(day) }))}
        selectedDate={selectedDay.date}
        onSelect={setSelectedDate}
      />
      {usage.length > 0 && <Divider />}
      {(isExpanded ? usage : usage.slice(0, COLLAPSED_APP_COUNT)).map(({ app, minutes }) => (
        <Row key={app.packageName} accessible gap={SPACING.md}>
          <AppIcon uri={app.iconUri} />
          <Text style={{ flex: 1 }}>{app.name}</Text>
          <Text variant="label" color="textMuted">
            {formatDuration(minutes)}
          </Text>
        </Row>
      ))}
      {!isExpanded && usage.length > COLLAPSED_APP_COUNT && (
        <Button
          variant="plain"
          label={t('wellbeing.screenTime.showAll')}
          onPress={() => setIsExpanded(true)}
          style={{ marginVertical: -SPACING.sm }}
        />
      )}
    </Card>
  );
}
