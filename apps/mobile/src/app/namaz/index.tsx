export { NamazScreen as default } from '../../features/learning';
