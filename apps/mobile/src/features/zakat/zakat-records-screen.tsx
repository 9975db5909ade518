import { router } from 'expo-router';
import { HandCoinsIcon } from 'phosphor-react-native/src/icons/HandCoins';
import type { ReactNode } from 'react';
import { countDaysBetween } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { useRows, zakatRecordsTable } from '../../store';
import { ItemList, Screen, StateView } from '../../ui';
import { ZakatRecordRow } from './zakat-record-row';

const ESTIMATED_ROW_HEIGHT = 90;

export function ZakatRecordsScreen(): ReactNode {
  const { t } = useLocalization();
  const items = [...useRows(zakatRecordsTable)]
    .map(([id, record]) => ({ id, record }))
    .sort((first, second) => countDaysBetween(first.record.date, second.record.date));

  return (
    <Screen title={t('zakat.records.title')} isScrollable={false}>
      <ItemList
        variant="grouped"
        items={items}
        estimatedItemHeight={ESTIMATED_ROW_HEIGHT}
        renderItem={({ id, record }) => <ZakatRecordRow recordId={id} record={record} />}
        emptyState={
          <StateView
            icon={HandCoinsIcon}
            title={t('zakat.records.emptyTitle')}
            message={t('zakat.records.emptyMessage')}
            action={{
              label: t('zakat.records.emptyAction'),
              onPress: () => router.dismissTo('/zakat'),
            }}
          />
        }
      />
    </Screen>
  );
}
