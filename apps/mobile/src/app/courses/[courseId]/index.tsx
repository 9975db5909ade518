export { CourseScreen as default } from '../../../features/learning';
