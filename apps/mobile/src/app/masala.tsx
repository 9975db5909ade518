export { MasalaScreen as default } from '../features/learning';
