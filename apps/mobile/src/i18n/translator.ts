// Hermes has no Intl.PluralRules. Without it, i18next silently applies English plural forms.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/bn.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/tr.js';
import { createInstance, type FormatterModule, type TFunction } from 'i18next';
import { memoize } from '../domain/cache';
import { type Language, LANGUAGES, localizeDigits } from '../domain/language';
import { loadMessages } from './locales';

export type Translate = TFunction;

function createDigitFormatter(language: Language): FormatterModule {
  return {
    type: 'formatter',
    init: () => undefined,
    add: () => undefined,
    addCached: () => undefined,
    format: (value: unknown) =>
      typeof value === 'number' ? localizeDigits(String(value), language) : String(value),
  };
}

/** Returns the translate function of `language`. It writes interpolated numbers in local digits. */
export const getTranslator = memoize(
  (language: Language): Translate => {
    const instance = createInstance().use(createDigitFormatter(language));
    void instance.init({
      lng: language,
      fallbackLng: false,
      initAsync: false,
      resources: { [language]: { translation: loadMessages(language) } },
      // React Native renders text, not HTML, so values need no escaping.
      interpolation: { escapeValue: false, alwaysFormat: true },
    });
    return instance.getFixedT(language);
  },
  (language) => language,
  LANGUAGES.length,
);
