import * as Clipboard from 'expo-clipboard';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import { Share } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import type { CoreServices } from '../../services';
import { AvoidingView } from './avoiding-view';
import { DatePicker } from './date-picker';
import { device } from './device';
import { dialogs } from './dialogs';
import { haptics } from './haptics';
import { locator } from './locator';
import { createSqliteStoreDatabase } from './sqlite-store-database';
import { textFileStore } from './text-file-store';
import { TimePicker } from './time-picker';
import { toaster } from './toaster';

const STORE_DATABASE_NAME = 'store.db';
// Background tasks read secrets while the phone is locked, and no backup may carry them.
const SECURE_STORE_OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export function createCoreAdapters(): Omit<CoreServices, 'errorReporter'> {
  return {
    clock: { getNow: () => new Date() },
    device,
    locator,
    dialogs,
    haptics,
    textFileStore,
    storeDatabase: createSqliteStoreDatabase(() => openDatabaseAsync(STORE_DATABASE_NAME)),
    secureStorage: {
      getItem: (key) => SecureStore.getItemAsync(key, SECURE_STORE_OPTIONS),
      setItem: (key, value) => SecureStore.setItemAsync(key, value, SECURE_STORE_OPTIONS),
      deleteItem: (key) => SecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
    },
    toaster,
    textSharing: {
      async shareText(message) {
        await Share.share({ message });
      },
      async copyText(text) {
        await Clipboard.setStringAsync(text);
      },
    },
    pickers: { DatePicker, TimePicker },
    keyboardViews: {
      AvoidingView,
      AwareScrollView: KeyboardAwareScrollView,
      StickyView: KeyboardStickyView,
    },
  };
}
