export { KhatmScreen as default } from '../features/quran';
