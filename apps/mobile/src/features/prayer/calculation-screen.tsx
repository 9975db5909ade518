import { router } from 'expo-router';
import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';
import type { ReactNode } from 'react';
import {
  getMinPrecautionMinutes,
  MAX_PRECAUTION_MINUTES,
  MAX_SUNRISE_FORBIDDEN_MINUTES,
  MIN_SUNRISE_FORBIDDEN_MINUTES,
  PRAYERS,
} from '../../domain/prayer';
import { useLocalization } from '../../i18n';
import { prayerSettingsValue, useStore, useValue } from '../../store';
import { Button, ListCard, Screen, SectionTitle, StepperRow, Text } from '../../ui';
import { WithLocation } from '../location';
import { CalculationFields } from './calculation-fields';
import { OffsetRow } from './offset-row';

const PRECAUTION_FIELDS = ['sehriPrecautionMinutes', 'iftarPrecautionMinutes'] as const;

export function CalculationScreen(): ReactNode {
  const { t } = useLocalization();
  const store = useStore();
  const settings = useValue(prayerSettingsValue);
  const title = t('prayer.calculation.title');
  const minPrecautionMinutes = getMinPrecautionMinutes(settings.method);

  return (
    <WithLocation title={title}>
      {(location) => (
        <Screen title={title}>
          <CalculationFields location={location} />
          <Button
            variant="secondary"
            icon={MosqueIcon}
            label={t('prayer.match.title')}
            onPress={() => router.push('/match-mosque')}
          />

          <SectionTitle>{t('prayer.calculation.offsets')}</SectionTitle>
          <ListCard>
            {PRAYERS.map((prayer) => (
              <OffsetRow key={prayer} prayer={prayer} title={t(`prayer.names.${prayer}`)} />
            ))}
          </ListCard>
          <Text variant="label" color="textMuted">
            {t('prayer.calculation.offsetsNote')}
          </Text>

          <SectionTitle>{t('prayer.calculation.precaution')}</SectionTitle>
          <ListCard>
            {PRECAUTION_FIELDS.map((field) => (
              <StepperRow
                key={field}
                title={t(`prayer.calculation.${field}`)}
                min={minPrecautionMinutes}
                max={MAX_PRECAUTION_MINUTES}
                value={Math.max(settings[field], minPrecautionMinutes)}
                onChange={(minutes) => store.updateValue(prayerSettingsValue, { [field]: minutes })}
              />
            ))}
            <StepperRow
              title={t('prayer.calculation.sunriseForbiddenMinutes')}
              min={MIN_SUNRISE_FORBIDDEN_MINUTES}
              max={MAX_SUNRISE_FORBIDDEN_MINUTES}
              step={5}
              value={settings.sunriseForbiddenMinutes}
              onChange={(sunriseForbiddenMinutes) =>
                store.updateValue(prayerSettingsValue, { sunriseForbiddenMinutes })
              }
            />
          </ListCard>
        </Screen>
      )}
    </WithLocation>
  );
}
