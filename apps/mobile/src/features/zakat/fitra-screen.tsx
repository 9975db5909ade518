import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { calculateFitra, fitraInputSchema, MAX_HOUSEHOLD_SIZE } from '../../domain/zakat';
import { useLocalization } from '../../i18n';
import { fitraDraftValue } from '../../store';
import { Banner, Card, ListCard, Screen, StepperRow } from '../../ui';
import {
  AmountField,
  createAmountSchema,
  formatAmountInput,
  TotalCard,
  useDraftForm,
  useFormatMoney,
} from '../amounts';

export function FitraScreen(): ReactNode {
  const localization = useLocalization();
  const { t, formatDigits, formatNumber } = localization;
  const formatMoney = useFormatMoney();
  const { form, draft } = useDraftForm({
    definition: fitraDraftValue,
    schema: fitraInputSchema.extend({ rate: createAmountSchema(localization) }),
    formatDraft: ({ householdSize, rate }) => ({
      householdSize,
      rate: formatAmountInput(rate, localization),
    }),
  });
  const { field: householdSize } = useController({ control: form.control, name: 'householdSize' });
  const total = draft && calculateFitra(draft);

  return (
    <Screen title={t('zakat.fitra.title')}>
      <TotalCard
        label={t('zakat.fitra.total')}
        total={total ? formatMoney(total) : '—'}
        note={
          draft && total
            ? `${formatDigits(draft.householdSize)} × ${formatNumber(draft.rate)}`
            : t('zakat.fitra.missingRate')
        }
      />
      <ListCard>
        <StepperRow
          title={t('zakat.fitra.householdSize')}
          min={1}
          max={MAX_HOUSEHOLD_SIZE}
          value={householdSize.value}
          onChange={householdSize.onChange}
        />
      </ListCard>
      <Card>
        <AmountField
          control={form.control}
          name="rate"
          label={t('zakat.fitra.rate')}
          hint={t('zakat.fitra.rateHint')}
        />
      </Card>
      <Banner icon={UsersThreeIcon} message={t('zakat.fitra.note')} />
    </Screen>
  );
}
