export {
  adhkarProgressSchema,
  changeRecitedCount,
  countCompletedDuas,
  getRecitedCount,
  isAdhkarOccasion,
} from './adhkar-progress';
export {
  DUA_FILE_LOADERS,
  type FileLoader,
  HADITH_FILE_LOADERS,
  loadBundledDuas,
  loadBundledHadith,
  loadDivineNames,
  loadKalimas,
} from './bundled-content';
export { type ContentChange, parseChange, type RawChange } from './content-change';
export {
  type ContentManifest,
  contentManifestSchema,
  EMPTY_MANIFEST,
  findSegmentIndexes,
  type KindManifest,
  listSegmentIds,
  listSegmentIndexes,
  recordChanges,
} from './content-manifest';
export { DAILY_DUA_LOADERS, DAILY_HADITH_LOADERS, selectDailyItem } from './daily-content';
export { isImportedHadithId } from './imported-hadith';
export { mergeContent, type PublishedContent } from './merge-content';
export { getQuranText, getRecitationArabic, selectPronunciation } from './recitation-text';
export { createSearchIndex } from './search-index';
export { getDuaSearchText, getHadithSearchText, getNameSearchText } from './searchable-text';
