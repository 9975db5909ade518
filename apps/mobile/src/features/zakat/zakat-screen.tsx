import { router } from 'expo-router';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import type { ReactNode } from 'react';
import {
  calculateZakat,
  isSameZakatInput,
  listMissingPrices,
  type ZakatInput,
} from '../../domain/zakat';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { useStore, useToday, zakatRecordsTable } from '../../store';
import { Deferred, FeatureCard, IconButton, Screen, SPACING, Text, useRunAction } from '../../ui';
import { ClearFormButton } from '../amounts';
import { useZakatForm } from './use-zakat-form';
import { ZakatFields } from './zakat-fields';
import { ZakatFooter } from './zakat-footer';
import { ZakatSteps } from './zakat-steps';

export function ZakatScreen(): ReactNode {
  const { t } = useLocalization();
  const { device } = useServices();
  const store = useStore();
  const today = useToday();
  const runAction = useRunAction();
  const zakatForm = useZakatForm();
  const { form, draft, clearDraft } = zakatForm;
  const result = draft && calculateZakat(draft);

  function saveRecord(): void {
    if (!draft || !result) return;
    const [savedRecordId] =
      [...store.getRows(zakatRecordsTable)].find(
        ([, record]) => record.date === today && isSameZakatInput(record, draft),
      ) ?? [];
    const recordId = savedRecordId ?? device.createId();
    if (!savedRecordId) {
      const due = result.due.toFixed();
      store.setRow(zakatRecordsTable, recordId, { ...draft, due, date: today, reminderDate: null });
    }
    router.push(`/zakat/records/${recordId}`);
  }

  function focusMissingPrice(input: ZakatInput): void {
    const [metal] = listMissingPrices(input);
    if (metal) form.setFocus(`${metal}Price`);
  }

  return (
    <Screen
      title={t('zakat.title')}
      actions={
        <>
          <ClearFormButton onClear={clearDraft} />
          <IconButton
            icon={ClockCounterClockwiseIcon}
            label={t('zakat.records.title')}
            onPress={() => router.push('/zakat/records')}
          />
        </>
      }
      footer={
        <ZakatFooter
          input={draft}
          result={result}
          onSave={saveRecord}
          onContinue={() => runAction(form.handleSubmit(focusMissingPrice))}
        />
      }
    >
      <FeatureCard style={{ gap: SPACING.xs }}>
        <Text weight="semibold" color="gold">
          {t('zakat.condition.title')}
        </Text>
        <Text variant="label" color="onImage">
          {t('zakat.condition.message')}
        </Text>
      </FeatureCard>
      <ZakatFields {...zakatForm} />
      <Deferred>{draft && result && <ZakatSteps input={draft} result={result} />}</Deferred>
    </Screen>
  );
}
