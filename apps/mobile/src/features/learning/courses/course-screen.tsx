import type { ReactNode } from 'react';
import { CourseOverview } from './course-overview';
import { WithCourse } from './with-course';

export function CourseScreen(): ReactNode {
  return <WithCourse>{(course) => <CourseOverview course={course} />}</WithCourse>;
}
