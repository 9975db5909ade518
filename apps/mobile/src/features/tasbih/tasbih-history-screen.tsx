import { LegendList } from '@legendapp/list/react-native';
import { router } from 'expo-router';
import { CirclesThreeIcon } from 'phosphor-react-native/src/icons/CirclesThree';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { listTasbihDays } from '../../domain/tasbih';
import { useLocalization } from '../../i18n';
import { tasbihHistoryTable, useRows } from '../../store';
import { Deferred, Screen, SPACING, StateView } from '../../ui';
import { TotalCard } from '../amounts';
import { HistoryDayCard } from './history-day-card';

const ESTIMATED_CARD_HEIGHT = 220;

export function TasbihHistoryScreen(): ReactNode {
  const { t, direction, formatNumber } = useLocalization();
  const months = useRows(tasbihHistoryTable);
  const days = useMemo(() => listTasbihDays(months.values()), [months]);

  if (days.length === 0) {
    return (
      <Screen title={t('tasbih.history.title')}>
        <StateView
          icon={CirclesThreeIcon}
          title={t('tasbih.history.emptyTitle')}
          message={t('tasbih.history.emptyMessage')}
          action={{
            label: t('tasbih.history.emptyAction'),
            onPress: () => router.dismissTo('/tasbih'),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen title={t('tasbih.history.title')} isScrollable={false}>
      <Deferred>
        <LegendList
          data={days}
          rtl={direction === 'rtl'}
          recycleItems
          estimatedItemSize={ESTIMATED_CARD_HEIGHT}
          keyExtractor={(day) => day.date}
          renderItem={({ item }) => <HistoryDayCard day={item} />}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <TotalCard
              label={t('tasbih.history.total')}
              total={formatNumber(days.reduce((sum, day) => sum + day.total, 0))}
              note={t('common.dayCount', { count: days.length })}
            />
          }
        />
      </Deferred>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingLeft: SPACING.lg, paddingRight: SPACING.lg, paddingBottom: SPACING.xl },
});
