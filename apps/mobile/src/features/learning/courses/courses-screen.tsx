import { router } from 'expo-router';
import { GraduationCapIcon } from 'phosphor-react-native/src/icons/GraduationCap';
import type { ReactNode } from 'react';
import { findLessonToResume } from '../../../domain/learning';
import { useLocalization } from '../../../i18n';
import { courseProgressTable, useRows } from '../../../store';
import { ListSkeleton, Screen, StateView } from '../../../ui';
import { ReviewNotice } from '../components/review-notice';
import { CourseCard } from './course-card';
import { ResumeCard } from './resume-card';
import { useCourses } from './use-courses';

export function CoursesScreen(): ReactNode {
  const { t } = useLocalization();
  const { courses, isLoading } = useCourses();
  const lessonToResume = findLessonToResume(courses, useRows(courseProgressTable));
  const title = t('learning.courses.title');

  if (isLoading)
    return (
      <Screen title={title}>
        <ListSkeleton rowCount={3} />
      </Screen>
    );
  if (courses.length === 0) {
    return (
      <Screen title={title}>
        <StateView
          icon={GraduationCapIcon}
          title={t('learning.courses.emptyTitle')}
          message={t('learning.courses.emptyMessage')}
          action={{ label: t('learning.namaz.title'), onPress: () => router.push('/namaz') }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      {lessonToResume && <ResumeCard {...lessonToResume} />}
      {courses.map((course) => (
        <CourseCard key={course.id} course={course} />
      ))}
      <ReviewNotice />
    </Screen>
  );
}
