export { KhatmScreen } from './khatm/khatm-screen';
export { QuranScreen } from './browse/quran-screen';
export { ReaderScreen } from './reader/reader-screen';
export { TranslationsScreen } from './translations/translations-screen';
