import { LegendList } from '@legendapp/list/react-native';
import { router } from 'expo-router';
import { HandCoinsIcon } from 'phosphor-react-native/src/icons/HandCoins';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { countDaysBetween } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { useRows, zakatRecordsTable } from '../../store';
import { Screen, SPACING, StateView } from '../../ui';
import { ZakatRecordCard } from './zakat-record-card';

export function ZakatRecordsScreen(): ReactNode {
  const { t, direction } = useLocalization();
  const records = [...useRows(zakatRecordsTable)]
    .map(([recordId, record]) => ({ recordId, record }))
    .sort((first, second) => countDaysBetween(first.record.date, second.record.date));

  if (records.length === 0) {
    return (
      <Screen title={t('zakat.records.title')}>
        <StateView
          icon={HandCoinsIcon}
          title={t('zakat.records.emptyTitle')}
          message={t('zakat.records.emptyMessage')}
          action={{
            label: t('zakat.records.emptyAction'),
            onPress: () => router.dismissTo('/zakat'),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen title={t('zakat.records.title')} isScrollable={false}>
      <LegendList
        testID="zakat-records"
        data={records}
        rtl={direction === 'rtl'}
        recycleItems
        keyExtractor={({ recordId }) => recordId}
        renderItem={({ item }) => <ZakatRecordCard {...item} />}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingLeft: SPACING.lg, paddingRight: SPACING.lg, paddingVertical: SPACING.xs },
});
