import { createFakeStoreDatabase } from '../dev/fakes/core/store-database';
import { createDefaultHijriSettings } from '../src/domain/hijri';
import { createDefaultPrayerSettings } from '../src/domain/prayer';
import {
  hijriSettingsValue,
  isOnboardedValue,
  languageValue,
  locationValue,
  openStore,
  prayerSettingsValue,
  settingsLocationValue,
  themeValue,
} from '../src/store';
import { DHAKA } from './locations';
import { createMemoryEnvironment } from './memory-environment';

/** Sunday, 14:40 in Dhaka. */
const DEFAULT_NOW = '2027-01-10T14:40:00+06:00';

export const failingErrorReporter = {
  reportError(error) {
    throw error;
  },
};

/** Opens the store that `environment` holds, as a start of the app would. */
export function openEnvironmentStore(environment = createMemoryEnvironment()) {
  return openStore({
    storeDatabase: createFakeStoreDatabase(environment),
    errorReporter: failingErrorReporter,
  });
}

/**
 * Creates the phone on which a screen test or a Playwright test starts.
 *
 * - `isFreshInstall`: an empty store. Otherwise onboarding is done, with the country's defaults.
 * - `language`, `theme`, `location` (null for none) and `now` (an ISO instant).
 * - `options`: settings of the fakes, by name.
 * - `seed(store, environment)`: writes more data.
 */
export async function createPhone(scenario = {}) {
  const { language = 'en', theme = 'light', location = DHAKA, now = DEFAULT_NOW } = scenario;
  const options = {
    timeZone: (location ?? DHAKA).tz,
    languageCodes: [language],
    // A phone's clock format follows its locale, and only the Turkish one has 24 hours.
    uses24HourClock: language === 'tr',
    ...scenario.options,
  };
  const environment = createMemoryEnvironment();
  const store = await openEnvironmentStore(environment);

  store.setValue(themeValue, theme);
  if (!scenario.isFreshInstall) {
    const countryCode = location?.countryCode ?? '';
    store.setValue(isOnboardedValue, true);
    store.setValue(languageValue, language);
    store.setValue(locationValue, location);
    store.setValue(settingsLocationValue, location);
    store.setValue(prayerSettingsValue, createDefaultPrayerSettings(countryCode));
    store.setValue(hijriSettingsValue, createDefaultHijriSettings(countryCode));
  }
  await scenario.seed?.(store, environment);
  await store.writer.flush();

  for (const [name, value] of Object.entries(options)) environment.setOption(name, value);
  return { environment, options, now: new Date(now) };
}
