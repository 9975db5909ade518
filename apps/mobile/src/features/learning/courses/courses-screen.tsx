import { router } from 'expo-router';
import { GraduationCapIcon } from 'phosphor-react-native/src/icons/GraduationCap';
import type { ReactNode } from 'react';
import { findLessonToResume } from '../../../domain/learning';
import { useLocalization } from '../../../i18n';
import { courseProgressTable, useRows } from '../../../store';
import { ItemList, ListSkeleton, Screen, StateView } from '../../../ui';
import { ReviewNotice } from '../components/review-notice';
import { CourseCard } from './course-card';
import { ResumeCard } from './resume-card';
import { useCourses } from './use-courses';

export function CoursesScreen(): ReactNode {
  const { t } = useLocalization();
  const { items: courses, isLoading } = useCourses();
  const lessonToResume = findLessonToResume(courses, useRows(courseProgressTable));
  const title = t('learning.courses.title');

  if (isLoading) {
    return (
      <Screen title={title}>
        <ListSkeleton rowCount={3} />
      </Screen>
    );
  }
  return (
    <Screen title={title} isScrollable={false}>
      <ItemList
        items={courses}
        estimatedItemHeight={165}
        renderItem={(course) => <CourseCard course={course} />}
        header={lessonToResume && <ResumeCard {...lessonToResume} />}
        footer={<ReviewNotice />}
        emptyState={
          <StateView
            icon={GraduationCapIcon}
            title={t('learning.courses.emptyTitle')}
            message={t('learning.courses.emptyMessage')}
            action={{ label: t('learning.namaz.title'), onPress: () => router.push('/namaz') }}
          />
        }
      />
    </Screen>
  );
}
