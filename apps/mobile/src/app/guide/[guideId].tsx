export { GuideScreen as default } from '../../features/learning';
