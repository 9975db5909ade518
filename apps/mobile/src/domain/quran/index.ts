export {
  getAyahIndex,
  getAyahReference,
  getJuzNumber,
  getJuzStart,
  getPageNumber,
  getPageStart,
  isSajdahAyah,
  listAyahReferences,
} from './ayah-position';
export {
  AYAH_COUNT,
  type AyahRange,
  type AyahReference,
  formatAyahReference,
  JUZ_COUNT,
  PAGE_COUNT,
  parseAyahNumber,
  SURAH_COUNT,
} from './ayah-reference';
export { formatAyahWithMarker, getAyahText, getBasmala } from './ayah-text';
export {
  countCharacters,
  estimateAyahOffset,
  findPassageIndex,
  getSurahRange,
  listAyahNumbers,
  listAyahPassages,
  listPagePassages,
  type Passage,
} from './passage';
export {
  createAyahExcerpt,
  highlightAyah,
  MIN_QUERY_LENGTH,
  searchAyahs,
} from './search/ayah-search';
export { type Destination, searchDestinations } from './search/destination-search';
export { createLineIndex, findLines, type LineIndex } from './search/line-index';
export { createExcerpt, type TextSegment } from './search/text-segment';
export {
  ayahReferenceSchema,
  getSurah,
  getSurahNames,
  hasBasmalaHeading,
  isValidAyahReference,
  listSurahs,
} from './surah';
export { DEFAULT_TEXT_SIZE, MAX_TEXT_SIZE, MIN_TEXT_SIZE } from './text-size';
