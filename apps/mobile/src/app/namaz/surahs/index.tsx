export { ShortSurahsScreen as default } from '../../../features/learning';
