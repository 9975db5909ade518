import type { Course } from '@islamic-all-one/content';
import { router } from 'expo-router';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { GraduationCapIcon } from 'phosphor-react-native/src/icons/GraduationCap';
import type { ReactNode } from 'react';
import { getCourseStatus } from '../../../domain/learning';
import { useLocalization } from '../../../i18n';
import { courseProgressTable, useRows } from '../../../store';
import { navigateBack, Screen, StateView } from '../../../ui';
import { CourseProgressBar } from './course-progress-bar';

export function LessonResult({ course, title }: { course: Course; title: string }): ReactNode {
  const { t, language } = useLocalization();
  const { nextLesson } = getCourseStatus(course, useRows(courseProgressTable));
  return (
    <Screen title={title} footer={<CourseProgressBar course={course} />}>
      {nextLesson ? (
        <StateView
          icon={SealCheckIcon}
          title={t('learning.result.lessonTitle')}
          message={t('learning.result.lessonMessage', { title: nextLesson.title[language] })}
          action={{
            label: t('learning.result.nextLesson'),
            onPress: () => router.setParams({ lessonId: nextLesson.id }),
          }}
          secondaryAction={{ label: t('learning.result.later'), onPress: navigateBack }}
        />
      ) : (
        <StateView
          icon={GraduationCapIcon}
          title={t('learning.result.courseTitle')}
          message={t('learning.result.courseMessage', { title: course.title[language] })}
          action={{
            label: t('learning.result.allCourses'),
            onPress: () => router.dismissTo('/courses'),
          }}
        />
      )}
    </Screen>
  );
}
