import { LegendList } from '@legendapp/list/react-native';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../i18n';
import { Screen, SPACING } from '../../ui';
import { AppUsageRow } from './app-usage-row';
import { useScreenTime } from './use-screen-time';

const ESTIMATED_ROW_HEIGHT = 56;

/** Every app that was used on the route's `date`, which the overview has loaded. */
export function AppUsageScreen(): ReactNode {
  const { t, direction, formatDate, formatDuration, joinDetails } = useLocalization();
  const { date } = useLocalSearchParams();
  const day = useScreenTime().days.find((candidate) => candidate.date === date);
  if (!day) return <Redirect href="/wellbeing" />;

  return (
    <Screen
      title={t('wellbeing.screenTime.title')}
      subtitle={joinDetails(formatDate(day.date, 'short'), formatDuration(day.totalMinutes))}
      isScrollable={false}
    >
      <LegendList
        testID="usage-list"
        data={day.appUsages}
        rtl={direction === 'rtl'}
        recycleItems
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        keyExtractor={({ app }) => app.packageName}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <AppUsageRow {...item} />
          </View>
        )}
        style={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
