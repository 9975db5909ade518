import type { Course, Lesson } from '@islamic-all-one/content';
import { router } from 'expo-router';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactNode } from 'react';
import { getCourseStatus } from '../../../domain/learning';
import { useLocalization } from '../../../i18n';
import { courseProgressTable, useRows } from '../../../store';
import { Button, Card, Icon, ListCard, Screen, Star, Text } from '../../../ui';
import { NavigationRow } from '../components/navigation-row';
import { NumberStar } from '../components/number-star';
import { Illustration } from '../illustrations/illustration';
import { CourseProgressBar } from './course-progress-bar';

export function CourseOverview({ course }: { course: Course }): ReactNode {
  const { t, language } = useLocalization();
  const { completedLessonIds, nextLesson } = getCourseStatus(course, useRows(courseProgressTable));
  const openLesson = (lesson: Lesson): void => router.push(`/courses/${course.id}/${lesson.id}`);
  const actionLabel =
    completedLessonIds.length === 0 ? t('learning.courses.start') : t('learning.courses.resume');
  return (
    <Screen
      title={course.title[language]}
      footer={nextLesson && <Button label={actionLabel} onPress={() => openLesson(nextLesson)} />}
    >
      {course.illustration && <Illustration id={course.illustration} />}
      <Card>
        <Text weight="medium">{course.summary[language]}</Text>
        <CourseProgressBar course={course} />
      </Card>
      <ListCard>
        {course.lessons.map((lesson, index) => {
          const isCompleted = completedLessonIds.includes(lesson.id);
          return (
            <NavigationRow
              key={lesson.id}
              leading={
                isCompleted ? (
                  <Star size={40} fill="primary">
                    <Icon icon={CheckIcon} size={18} color="onPrimary" weight="bold" />
                  </Star>
                ) : (
                  <NumberStar number={index + 1} />
                )
              }
              title={lesson.title[language]}
              subtitle={isCompleted ? t('learning.lesson.completed') : undefined}
              onPress={() => openLesson(lesson)}
            />
          );
        })}
      </ListCard>
    </Screen>
  );
}
