export { RakahTableScreen as default } from '../../features/learning';
