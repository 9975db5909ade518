export { LocalizationContext, useLocalization } from './context';
export { createLocalization, type Localization } from './localization';
export type { Translate } from './translator';
export { LANGUAGE_OPTIONS } from './language-options';
