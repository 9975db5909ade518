import type { ReactNode } from 'react';
import type { LocationSetting } from '../../domain/location';
import {
  ASR_METHODS,
  calculatePrayerDay,
  createDefaultPrayerSettings,
  HIGH_LATITUDE_DEGREES,
  HIGH_LATITUDE_RULES,
  METHOD_DEFINITIONS,
  type Method,
  METHODS,
} from '../../domain/prayer';
import { useLocalization } from '../../i18n';
import { prayerSettingsValue, useStore, useToday, useValue } from '../../store';
import { Card, ListCard, OptionList, SectionTitle, SelectRow, SPACING } from '../../ui';
import { PrayerStrip } from './prayer-strip';
import { TimesNotes } from './times-notes';

/** The method, the high-latitude rule where it applies and the Asr choice, under a preview of today's times. */
export function CalculationFields({ location }: { location: LocationSetting }): ReactNode {
  const { t, formatNumber, joinDetails } = useLocalization();
  const store = useStore();
  const settings = useValue(prayerSettingsValue);
  const day = calculatePrayerDay(useToday(), location, settings);
  const localMethod = createDefaultPrayerSettings(location.countryCode ?? '').method;

  const describeMethod = (method: Method): string => {
    const { fajrAngle, isha } = METHOD_DEFINITIONS[method];
    const fajr = formatNumber(fajrAngle);
    const rule =
      'angle' in isha
        ? t('prayer.calculation.angles', { fajr, isha: formatNumber(isha.angle) })
        : t('prayer.calculation.interval', { fajr, minutes: isha.intervalMinutes });
    return joinDetails(method === localMethod && t('prayer.calculation.usualHere'), rule);
  };

  return (
    <>
      <Card isPadded={false} style={{ padding: SPACING.sm }}>
        <PrayerStrip day={day} tz={location.tz} />
      </Card>
      <TimesNotes days={[day]} location={location} />
      <ListCard>
        <SelectRow
          title={t('prayer.calculation.method')}
          options={METHODS.map((value) => ({
            value,
            label: t(`prayer.methods.${value}`),
            description: describeMethod(value),
          }))}
          value={settings.method}
          onChange={(method) => store.updateValue(prayerSettingsValue, { method })}
        />
        {Math.abs(location.lat) >= HIGH_LATITUDE_DEGREES && (
          <SelectRow
            title={t('prayer.highLatitude.rule')}
            options={HIGH_LATITUDE_RULES.map((value) => ({
              value,
              label: t(`prayer.highLatitude.${value}.name`),
              description: t(`prayer.highLatitude.${value}.description`),
            }))}
            value={settings.highLatitudeRule}
            onChange={(highLatitudeRule) =>
              store.updateValue(prayerSettingsValue, { highLatitudeRule })
            }
          />
        )}
      </ListCard>
      <SectionTitle>{t('prayer.calculation.asr')}</SectionTitle>
      <OptionList
        label={t('prayer.calculation.asr')}
        options={ASR_METHODS.map((value) => ({
          value,
          label: t(`prayer.asrMethods.${value}`),
          description: t(`prayer.calculation.asrDescriptions.${value}`),
        }))}
        value={settings.asr}
        onChange={(asr) => store.updateValue(prayerSettingsValue, { asr })}
      />
    </>
  );
}
