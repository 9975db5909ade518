import { router, useLocalSearchParams } from 'expo-router';
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { HandCoinsIcon } from 'phosphor-react-native/src/icons/HandCoins';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { convertToHijriDate } from '../../domain/hijri';
import { calculateZakat, getNextZakatDate } from '../../domain/zakat';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import {
  hijriSettingsValue,
  useRow,
  useStore,
  useToday,
  useValue,
  zakatDraftValue,
  zakatRecordsTable,
} from '../../store';
import {
  Button,
  IconButton,
  ListCard,
  navigateBack,
  Screen,
  StateView,
  SwitchRow,
  useRunAction,
} from '../../ui';
import { AlertsBanner } from '../alerts';
import { TotalCard, useFormatMoney } from '../amounts';
import { ZakatSteps } from './zakat-steps';

export function ZakatRecordScreen(): ReactNode {
  const { t, formatDate, formatHijriDate, joinDetails } = useLocalization();
  const { dialogs } = useServices();
  const { recordId } = useLocalSearchParams<{ recordId: string }>();
  const store = useStore();
  const record = useRow(zakatRecordsTable, recordId);
  const hijriSettings = useValue(hijriSettingsValue);
  const today = useToday();
  const runAction = useRunAction();
  const formatMoney = useFormatMoney();

  if (!record) {
    return (
      <Screen title={t('zakat.record.title')}>
        <StateView
          icon={HandCoinsIcon}
          title={t('zakat.record.missingTitle')}
          message={t('zakat.record.missingMessage')}
          action={{
            label: t('zakat.records.title'),
            onPress: () => router.dismissTo('/zakat/records'),
          }}
        />
      </Screen>
    );
  }

  const result = calculateZakat(record);
  const nextDate = record.reminderDate ?? getNextZakatDate(record.date, hijriSettings);

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('zakat.record.deleteTitle'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigateBack();
    store.deleteRow(zakatRecordsTable, recordId);
  };

  const openInCalculator = (): void => {
    store.setValue(zakatDraftValue, record);
    // A calculator that is open already keeps its own fields, so a new one replaces it.
    if (router.canDismiss()) router.dismissAll();
    router.push('/zakat');
  };

  return (
    <Screen
      title={t('zakat.record.title')}
      actions={
        <IconButton
          icon={TrashIcon}
          label={t('common.delete')}
          onPress={() => runAction(confirmDeletion)}
        />
      }
      footer={
        <Button variant="secondary" label={t('zakat.record.reopen')} onPress={openInCalculator} />
      }
    >
      <TotalCard
        label={t('zakat.due')}
        total={formatMoney(record.due)}
        note={joinDetails(
          formatDate(record.date, 'long'),
          formatHijriDate(convertToHijriDate(record.date, hijriSettings)),
        )}
      />
      {nextDate >= today && (
        <ListCard>
          <SwitchRow
            icon={BellRingingIcon}
            tone="accent"
            title={t('zakat.record.reminder')}
            subtitle={formatDate(nextDate, 'long')}
            isOn={record.reminderDate !== null}
            onChange={(isOn) =>
              store.setRow(zakatRecordsTable, recordId, {
                ...record,
                reminderDate: isOn ? nextDate : null,
              })
            }
          />
        </ListCard>
      )}
      {record.reminderDate !== null && nextDate >= today && <AlertsBanner />}
      {result && <ZakatSteps input={record} result={result} />}
    </Screen>
  );
}
