import type { Course, Lesson } from '@islamic-all-one/content';
import { type ReactNode, useState } from 'react';
import { getProgressId } from '../../../domain/learning';
import { useLocalization } from '../../../i18n';
import { useServices } from '../../../services';
import { courseProgressTable, useStore } from '../../../store';
import { Button, Card, Screen } from '../../../ui';
import { BasisList } from '../components/basis-list';
import { LessonResult } from './lesson-result';
import { LessonSectionView } from './lesson-section-view';
import { QuizPage } from './quiz-page';

/** The lesson's text, then its quiz, then the result. */
export function LessonFlow({ course, lesson }: { course: Course; lesson: Lesson }): ReactNode {
  const { t, language } = useLocalization();
  const { clock } = useServices();
  const store = useStore();
  const [isReading, setIsReading] = useState(true);
  // `lesson.quiz.length` after the last question. Reading the lesson again keeps it.
  const [questionIndex, setQuestionIndex] = useState(0);
  const title = lesson.title[language];

  function completeLesson(): void {
    store.setRow(courseProgressTable, getProgressId(course.id, lesson.id), {
      courseId: course.id,
      lessonId: lesson.id,
      completedAt: clock.getNow().toISOString(),
    });
  }

  if (isReading) {
    const number = course.lessons.indexOf(lesson) + 1;
    return (
      <Screen
        title={title}
        subtitle={t('learning.lesson.position', { number, totalCount: course.lessons.length })}
        footer={<Button label={t('learning.quiz.start')} onPress={() => setIsReading(false)} />}
      >
        {lesson.sections.map((section, index) => (
          <LessonSectionView key={index} section={section} />
        ))}
        {lesson.basis?.length ? (
          <Card>
            <BasisList basis={lesson.basis} />
          </Card>
        ) : null}
      </Screen>
    );
  }

  const question = lesson.quiz[questionIndex];
  if (!question) return <LessonResult course={course} title={title} />;
  return (
    <QuizPage
      key={questionIndex}
      title={title}
      question={question}
      number={questionIndex + 1}
      totalCount={lesson.quiz.length}
      onSolve={questionIndex === lesson.quiz.length - 1 ? completeLesson : undefined}
      onContinue={() => setQuestionIndex(questionIndex + 1)}
      onReread={() => setIsReading(true)}
    />
  );
}
