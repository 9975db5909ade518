import { router } from 'expo-router';
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { HandCoinsIcon } from 'phosphor-react-native/src/icons/HandCoins';
import type { ReactNode } from 'react';
import { convertToHijriDate } from '../../domain/hijri';
import { useLocalization } from '../../i18n';
import { hijriSettingsValue, useRows, useValue, zakatRecordsTable } from '../../store';
import { ListCard, ListRow, Screen, StateView } from '../../ui';
import { useFormatMoney } from '../amounts';

export function ZakatRecordsScreen(): ReactNode {
  const { t, formatDate, formatHijriDate } = useLocalization();
  const formatMoney = useFormatMoney();
  const hijriSettings = useValue(hijriSettingsValue);
  const records = [...useRows(zakatRecordsTable)].sort(([, first], [, second]) =>
    second.date.localeCompare(first.date),
  );

  return (
    <Screen title={t('zakat.records.title')}>
      {records.length === 0 ? (
        <StateView
          icon={HandCoinsIcon}
          title={t('zakat.records.emptyTitle')}
          message={t('zakat.records.emptyMessage')}
          action={{
            label: t('zakat.records.emptyAction'),
            onPress: () => router.dismissTo('/zakat'),
          }}
        />
      ) : (
        <ListCard>
          {records.map(([recordId, { due, date, reminderDate }]) => (
            <ListRow
              key={recordId}
              icon={reminderDate ? BellRingingIcon : HandCoinsIcon}
              tone={reminderDate ? 'accent' : 'primary'}
              title={formatMoney(due)}
              subtitle={`${formatDate(date, 'long')}\n${formatHijriDate(convertToHijriDate(date, hijriSettings))}`}
              onPress={() => router.push(`/zakat/records/${recordId}`)}
            />
          ))}
        </ListCard>
      )}
    </Screen>
  );
}
