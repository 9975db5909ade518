import type { Course } from '@islamic-all-one/content';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { ListSkeleton, Screen } from '../../../ui';
import { MissingContentScreen } from '../components/missing-content-screen';
import { useCourses } from './use-courses';

/** Renders `children` for the route's `courseId`, or the loading or missing state. */
export function WithCourse({ children }: { children(course: Course): ReactNode }): ReactNode {
  const { t } = useLocalization();
  const { courseId } = useLocalSearchParams<{ courseId: string }>();
  const { items: courses, isLoading } = useCourses();
  const title = t('learning.courses.title');
  if (isLoading) {
    return (
      <Screen title={title}>
        <ListSkeleton />
      </Screen>
    );
  }

  const course = courses.find(({ id }) => id === courseId);
  return course ? children(course) : <MissingContentScreen title={title} />;
}
