export { ShortSurahScreen as default } from '../../../features/learning';
