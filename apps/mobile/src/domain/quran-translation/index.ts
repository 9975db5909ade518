export {
  getTranslationDirection,
  getTranslationTypeface,
  parseTranslationFile,
  removeFootnoteMarkers,
  splitFootnoteMarkers,
  type Translation,
  translationSchema,
  type TranslationSummary,
  translationSummarySchema,
} from './translation';
export { highlightTranslation, searchTranslation } from './translation-search';
