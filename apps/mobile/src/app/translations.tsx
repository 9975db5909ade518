export { TranslationsScreen as default } from '../features/quran';
