import type { ReactNode } from 'react';
import { METALS, NISAB_GRAMS, type ZakatInput, type ZakatResult } from '../../domain/zakat';
import { useLocalization } from '../../i18n';
import { Card, Divider, SectionTitle } from '../../ui';
import { useFormatMoney } from '../amounts';
import { ZakatStep } from './zakat-step';

export function ZakatSteps({
  input,
  result,
}: {
  input: ZakatInput;
  result: ZakatResult;
}): ReactNode {
  const { t, formatNumber } = useLocalization();
  const formatMoney = useFormatMoney();
  const unit = t(`zakat.units.${input.weightUnit}`);
  return (
    <>
      <SectionTitle>{t('zakat.sections.steps')}</SectionTitle>
      <Card>
        <ZakatStep label={t('zakat.fields.cash')} amount={formatMoney(input.cash)} />
        <ZakatStep label={t('zakat.fields.investments')} amount={formatMoney(input.investments)} />
        {METALS.filter((metal) => result[`${metal}Value`].gt(0)).map((metal) => (
          <ZakatStep
            key={metal}
            label={t(`zakat.fields.${metal}Weight`)}
            formula={`${formatNumber(input[`${metal}Weight`])} ${unit} × ${formatNumber(input[`${metal}Price`])}`}
            amount={formatMoney(result[`${metal}Value`])}
          />
        ))}
        <ZakatStep label={t('zakat.steps.debts')} amount={formatMoney(input.debts)} />
        <Divider />
        <ZakatStep
          isTotal
          label={t('zakat.steps.netWealth')}
          amount={formatMoney(result.netWealth)}
        />
        <ZakatStep
          label={t('zakat.sections.nisab')}
          formula={t('zakat.steps.nisabFormula', {
            basis: t(`zakat.bases.${input.basis}`, { grams: NISAB_GRAMS[input.basis] }),
            price: formatNumber(input[`${input.basis}Price`]),
            unit: t(`zakat.priceUnits.${input.weightUnit}`),
          })}
          amount={formatMoney(result.nisab)}
        />
        <Divider />
        <ZakatStep
          isTotal
          label={t('zakat.due')}
          formula={t(result.meetsNisab ? 'zakat.steps.aboveNisab' : 'zakat.steps.belowNisab')}
          amount={formatMoney(result.due)}
        />
      </Card>
    </>
  );
}
