export { CoursesScreen as default } from '../../features/learning';
