import { ScrollView, View } from 'react-native';
import type { CoreServices, Device } from '../../../src/services';
import type { FakeEnvironment } from '../environment';
import { createFakeLocator } from './locator';
import { DatePicker } from './date-picker';
import { createFakeStoreDatabase } from './store-database';
import { TimePicker } from './time-picker';

/** Options: `platform`, `timeZone`, `languageCodes`, `uses24HourClock`. */
export function createFakeDevice(
  { getOption, recordEvent }: FakeEnvironment,
  addAppStateListener: Device['addAppStateListener'],
): Device {
  return {
    platform: getOption<Device['platform']>('platform', 'android'),
    getTimeZone: () => getOption('timeZone', 'Asia/Dhaka'),
    getLanguageCodes: () => getOption('languageCodes', ['en']),
    uses24HourClock: () => getOption('uses24HourClock', false),
    createId: () => crypto.randomUUID(),
    openAppSettings: async () => recordEvent('openAppSettings'),
    openUrl: async (url) => recordEvent('openUrl', url),
    hideSplashScreen: () => undefined,
    setNativeTheme: (theme) => recordEvent('nativeTheme', theme),
    addAppStateListener,
  };
}

/** The services that differ between the preview and the screen tests. */
export type HostServices = Pick<
  CoreServices,
  'device' | 'toaster' | 'dialogs' | 'errorReporter' | 'textFileStore'
>;

export function createCoreFakes(
  environment: FakeEnvironment,
  hostServices: HostServices,
): CoreServices {
  const { storage, recordEvent } = environment;
  return {
    ...hostServices,
    clock: { getNow: () => new Date() },
    locator: createFakeLocator(environment),
    storeDatabase: createFakeStoreDatabase(environment),
    secureStorage: {
      getItem: async (key) => storage.getItem(`secure.${key}`),
      setItem: async (key, value) => storage.setItem(`secure.${key}`, value),
      deleteItem: async (key) => storage.removeItem(`secure.${key}`),
    },
    haptics: {
      playSelection: () => recordEvent('haptic', 'selection'),
      playTap: () => recordEvent('haptic', 'tap'),
      playSuccess: () => recordEvent('haptic', 'success'),
    },
    textSharing: {
      shareText: async (text) => recordEvent('shareText', text),
      copyText: async (text) => recordEvent('copyText', text),
    },
    pickers: { DatePicker, TimePicker },
    keyboardViews: { AvoidingView: View, AwareScrollView: ScrollView, StickyView: View },
  };
}
