import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../i18n';
import { ItemList, Screen, SPACING } from '../../ui';
import { AppUsageRow } from './app-usage-row';
import { useScreenTime } from './use-screen-time';

const ESTIMATED_ROW_HEIGHT = 61;

/** Every app that was used on the route's `date`, or today. The overview loads the days. */
export function AppUsageScreen(): ReactNode {
  const { t, formatDate, formatDuration, joinDetails } = useLocalization();
  const { date } = useLocalSearchParams();
  const { days } = useScreenTime();
  const day = days.find((candidate) => candidate.date === date) ?? days.at(-1);
  if (!day) return <Redirect href="/wellbeing" />;

  return (
    <Screen
      title={t('wellbeing.screenTime.title')}
      subtitle={joinDetails(formatDate(day.date, 'short'), formatDuration(day.totalMinutes))}
      isScrollable={false}
    >
      <ItemList
        variant="grouped"
        items={day.appUsages.map((usage) => ({ ...usage, id: usage.app.packageName }))}
        estimatedItemHeight={ESTIMATED_ROW_HEIGHT}
        renderItem={({ app, minutes }) => (
          <View style={styles.row}>
            <AppUsageRow app={app} minutes={minutes} />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
