import type { Course, Lesson } from '@islamic-all-one/content';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getCourseStatus } from '../../../domain/learning';
import { useLocalization } from '../../../i18n';
import { courseProgressTable, useRows } from '../../../store';
import { Button, Card, ItemList, Screen, SPACING, Text } from '../../../ui';
import { Illustration } from '../illustrations/illustration';
import { CourseProgressBar } from './course-progress-bar';
import { LessonRow } from './lesson-row';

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
      isScrollable={false}
    >
      <ItemList
        variant="grouped"
        items={course.lessons}
        estimatedItemHeight={66}
        renderItem={(lesson, index) => (
          <LessonRow
            lesson={lesson}
            number={index + 1}
            isCompleted={completedLessonIds.includes(lesson.id)}
            onPress={() => openLesson(lesson)}
          />
        )}
        header={
          <View style={{ gap: SPACING.md, marginBottom: SPACING.md }}>
            {course.illustration && <Illustration id={course.illustration} />}
            <Card>
              <Text weight="medium">{course.summary[language]}</Text>
              <CourseProgressBar course={course} />
            </Card>
          </View>
        }
      />
    </Screen>
  );
}
