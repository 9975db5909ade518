import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GRAMS_PER_UNIT,
  listMissingPrices,
  type Metal,
  METALS,
  NISAB_GRAMS,
  WEIGHT_UNITS,
} from '../../domain/zakat';
import { useLocalization } from '../../i18n';
import { Card, ChipGroup, Row, SectionTitle, SPACING, Text } from '../../ui';
import { AmountField } from '../amounts';
import type { ZakatForm } from './use-zakat-form';

/** At normal text size. With less room, the weight and the price stack. */
const MIN_FIELD_WIDTH = 144;

export function ZakatFields({ form: { control }, draft }: ZakatForm): ReactNode {
  const { t, formatNumber } = useLocalization();
  const { field: basis } = useController({ control, name: 'basis' });
  const { field: weightUnit } = useController({ control, name: 'weightUnit' });
  const unit = t(`zakat.units.${weightUnit.value}`);
  const fieldStyle = { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * useWindowDimensions().fontScale };

  // An untouched form asks for the price in the footer only, rather than opening in red.
  const hasWealth =
    draft &&
    [draft.cash, draft.investments, draft.goldWeight, draft.silverWeight].some(
      (value) => value !== '0',
    );
  const getPriceError = (metal: Metal): string | undefined =>
    hasWealth && listMissingPrices(draft).includes(metal)
      ? t(`zakat.missingPrice.${metal}`)
      : undefined;

  return (
    <>
      <SectionTitle>{t('zakat.sections.assets')}</SectionTitle>
      <Card style={styles.card}>
        <AmountField
          control={control}
          name="cash"
          label={t('zakat.fields.cash')}
          hint={t('zakat.hints.cash')}
        />
        <AmountField
          control={control}
          name="investments"
          label={t('zakat.fields.investments')}
          hint={t('zakat.hints.investments')}
        />
        <AmountField
          control={control}
          name="debts"
          label={t('zakat.fields.debts')}
          hint={t('zakat.hints.debts')}
        />
      </Card>

      <SectionTitle>{t('zakat.sections.metals')}</SectionTitle>
      <Card style={styles.card}>
        <ChipGroup
          label={t('zakat.weightUnit')}
          options={WEIGHT_UNITS.map((value) => ({
            value,
            label: t(`zakat.unitOptions.${value}`, { grams: formatNumber(GRAMS_PER_UNIT[value]) }),
          }))}
          value={weightUnit.value}
          onChange={weightUnit.onChange}
        />
        {METALS.map((metal) => (
          <Row key={metal} gap={SPACING.md} style={styles.pair}>
            <View style={fieldStyle}>
              <AmountField
                control={control}
                name={`${metal}Weight`}
                kind="weight"
                label={t(`zakat.fields.${metal}Weight`)}
                unit={unit}
              />
            </View>
            <View style={fieldStyle}>
              <AmountField
                control={control}
                name={`${metal}Price`}
                label={t(`zakat.fields.${metal}Price`)}
                unit={`/\u00a0${unit}`}
                error={getPriceError(metal)}
              />
            </View>
          </Row>
        ))}
      </Card>

      <SectionTitle>{t('zakat.sections.nisab')}</SectionTitle>
      <Card>
        <Text variant="label" color="textMuted">
          {t('zakat.hints.nisab')}
        </Text>
        <ChipGroup
          label={t('zakat.sections.nisab')}
          options={METALS.map((value) => ({
            value,
            label: t(`zakat.bases.${value}`, { grams: NISAB_GRAMS[value] }),
          }))}
          value={basis.value}
          onChange={basis.onChange}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  pair: { alignItems: 'flex-start', flexWrap: 'wrap' },
});
