import { AirplaneTiltIcon } from 'phosphor-react-native/src/icons/AirplaneTilt';
import type { ReactNode } from 'react';
import { getLocationLabel, isLongMove, type LocationSetting } from '../../domain/location';
import { createDefaultPrayerSettings, haveSameCalculation } from '../../domain/prayer';
import { useLocalization } from '../../i18n';
import { prayerSettingsValue, settingsLocationValue, useStore, useValue } from '../../store';
import { applyCountryDefaults } from '../../tasks/apply-country-defaults';
import { Banner } from '../../ui';

/** After a long move, asks whether the method and offsets of the old location still apply. */
export function MovePrompt({ location }: { location: LocationSetting }): ReactNode {
  const { t, language } = useLocalization();
  const store = useStore();
  const settingsLocation = useValue(settingsLocationValue);
  const settings = useValue(prayerSettingsValue);
  const localSettings = createDefaultPrayerSettings(location.countryCode ?? '');
  if (
    !settingsLocation ||
    !isLongMove(settingsLocation, location) ||
    haveSameCalculation(settings, localSettings)
  )
    return null;

  return (
    <Banner
      icon={AirplaneTiltIcon}
      title={t('location.move.title', { city: getLocationLabel(location, language) })}
      message={t('location.move.message', {
        previousCity: getLocationLabel(settingsLocation, language),
        method: t(`prayer.methods.${localSettings.method}`),
      })}
      actions={[
        {
          label: t('location.move.useLocal'),
          onPress: () => applyCountryDefaults(store, location),
        },
        {
          label: t('location.move.keep'),
          onPress: () => store.setValue(settingsLocationValue, location),
        },
      ]}
    />
  );
}
