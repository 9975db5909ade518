import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, AppState, Linking, Platform } from 'react-native';
import type { Device } from '../../services';

export const device: Device = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  // Hermes caches its own time zone, so it can be stale after a flight.
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
  createId: randomUUID,
  openAppSettings: () => Linking.openSettings(),
  async openUrl(url) {
    await Linking.openURL(url);
  },
  hideSplashScreen: () => SplashScreen.hide(),
  setNativeTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  addAppStateListener(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener('foreground');
      if (state === 'background') listener('background');
    });
    return () => subscription.remove();
  },
};
