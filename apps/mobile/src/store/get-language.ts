import { type Language, selectLanguage } from '../domain/language';
import type { Device } from '../services/core';
import { languageValue } from './schemas/settings';
import type { StoreReader } from './store-reader';

/** Returns the language that the user chose, or else the phone's. */
export function getLanguage(store: StoreReader, device: Device): Language {
  return store.getValue(languageValue) ?? selectLanguage(device.getLanguageCodes());
}
