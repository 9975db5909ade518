import { createDefaultHijriSettings } from '../domain/hijri';
import type { LocationSetting } from '../domain/location';
import { createDefaultPrayerSettings } from '../domain/prayer';
import {
  type AppStore,
  hijriSettingsValue,
  prayerSettingsValue,
  settingsLocationValue,
} from '../store';

/** Replaces the calculation and Hijri settings with those of the country of `location`. Alerts stay. */
export function applyCountryDefaults(store: AppStore, location: LocationSetting): void {
  const countryCode = location.countryCode ?? '';
  const { alerts } = store.getValue(prayerSettingsValue);
  store.runTransaction(() => {
    store.setValue(prayerSettingsValue, { ...createDefaultPrayerSettings(countryCode), alerts });
    store.setValue(hijriSettingsValue, createDefaultHijriSettings(countryCode));
    store.setValue(settingsLocationValue, location);
  });
}
