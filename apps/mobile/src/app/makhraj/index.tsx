export { MakhrajScreen as default } from '../../features/learning';
