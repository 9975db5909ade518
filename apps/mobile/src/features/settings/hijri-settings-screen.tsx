import type { ReactNode } from 'react';
import { convertToHijriDate, HIJRI_CALENDARS, MAX_ADJUSTMENT_DAYS } from '../../domain/hijri';
import { useLocalization } from '../../i18n';
import { hijriSettingsValue, useStore, useToday, useValue } from '../../store';
import { FeatureCard, ListCard, OptionList, Screen, StepperRow, Text } from '../../ui';

export function HijriSettingsScreen(): ReactNode {
  const { t, formatDate, formatHijriDate } = useLocalization();
  const store = useStore();
  const settings = useValue(hijriSettingsValue);
  const today = useToday();
  return (
    <Screen title={t('settings.hijri.title')}>
      <FeatureCard>
        <Text variant="label" color="gold" align="center">
          {formatDate(today, 'full')}
        </Text>
        <Text variant="title" color="onImage" align="center" aria-live="polite">
          {formatHijriDate(convertToHijriDate(today, settings))}
        </Text>
      </FeatureCard>
      <OptionList
        label={t('settings.hijri.title')}
        options={HIJRI_CALENDARS.map((value) => ({
          value,
          label: t(`settings.hijri.${value}.name`),
          description: t(`settings.hijri.${value}.description`),
        }))}
        value={settings.calendar}
        onChange={(calendar) => store.updateValue(hijriSettingsValue, { calendar })}
      />
      <ListCard>
        <StepperRow
          title={t('settings.hijri.adjustment')}
          isSigned
          min={-MAX_ADJUSTMENT_DAYS}
          max={MAX_ADJUSTMENT_DAYS}
          value={settings.adjustmentDays}
          onChange={(adjustmentDays) => store.updateValue(hijriSettingsValue, { adjustmentDays })}
        />
      </ListCard>
      <Text variant="label" color="textMuted">
        {t('settings.hijri.note')}
      </Text>
    </Screen>
  );
}
