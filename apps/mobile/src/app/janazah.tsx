export { JanazahScreen as default } from '../features/learning';
