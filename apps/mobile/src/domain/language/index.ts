export { localizeDigits, normalizeDigits } from './digits';
export {
  type Direction,
  getDirection,
  type Language,
  LANGUAGE_NAMES,
  LANGUAGES,
  selectLanguage,
} from './language';
