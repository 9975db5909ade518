export { ReaderScreen as default } from '../../features/quran';
