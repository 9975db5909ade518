import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { MissingContentScreen } from '../components/missing-content-screen';
import { LessonFlow } from './lesson-flow';
import { WithCourse } from './with-course';

export function LessonScreen(): ReactNode {
  const { language } = useLocalization();
  const { lessonId } = useLocalSearchParams<{ lessonId: string }>();
  return (
    <WithCourse>
      {(course) => {
        const lesson = course.lessons.find(({ id }) => id === lessonId);
        if (!lesson) return <MissingContentScreen title={course.title[language]} />;
        return <LessonFlow key={lesson.id} course={course} lesson={lesson} />;
      }}
    </WithCourse>
  );
}
