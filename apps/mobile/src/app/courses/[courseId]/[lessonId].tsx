export { LessonScreen as default } from '../../../features/learning';
