import type { Course } from '@islamic-all-one/content';
import { Badge, Group, NativeSelect, Text } from '@mantine/core';
import { CheckCircleIcon, CircleIcon } from '@phosphor-icons/react';
import { type ReactNode, useState } from 'react';
import type { Language } from '../../../ui/languages';
import type { Incomplete } from '../document';
import { STEP_RECITATIONS } from '../step-recitations';
import { PreviewCard } from './preview-card';
import { QuranText } from './quran-text';
import { RecitationPreview } from './recitation-preview';

interface CoursePreviewProps {
  document: Incomplete<Course>;
  languageCode: Language['code'];
}

export function CoursePreview({ document, languageCode }: CoursePreviewProps): ReactNode {
  const { title, summary, lessons = [] } = document;
  const [lessonIndex, setLessonIndex] = useState(0);
  const { sections = [], quiz = [] } = lessons[lessonIndex] ?? {};
  const lessonOptions = lessons.map((lesson, index) => ({
    value: String(index),
    label: `${index + 1}. ${lesson.title?.[languageCode] ?? ''}`,
  }));

  return (
    <>
      <Text fz="xl" fw={600}>
        {title?.[languageCode]}
      </Text>
      <Text size="sm" c="dimmed">
        {summary?.[languageCode]}
      </Text>
      <NativeSelect
        aria-label="Lesson"
        data={lessonOptions}
        value={lessonIndex}
        onChange={({ target }) => setLessonIndex(Number(target.value))}
      />
      {sections.map(({ heading, text, examples, quran, recitationId }, index) => (
        <PreviewCard key={index}>
          <Text fw={600}>{heading?.[languageCode]}</Text>
          <Text>{text?.[languageCode]}</Text>
          {examples && (
            <Group gap={6} dir="rtl">
              {examples.map((example) => (
                <Badge key={example} h={52} radius="md" fw={400}>
                  <span className="scripture">{example}</span>
                </Badge>
              ))}
            </Group>
          )}
          <QuranText reference={quran} />
          {recitationId && (
            <RecitationPreview
              recitation={STEP_RECITATIONS[recitationId].recitation}
              languageCode={languageCode}
            />
          )}
        </PreviewCard>
      ))}
      {quiz.map(({ question, options = [], correctIndex, explanation }, index) => (
        <PreviewCard key={index}>
          <Text fw={600}>{question?.[languageCode]}</Text>
          {options.map((option, optionIndex) => (
            <Group
              key={optionIndex}
              gap="xs"
              wrap="nowrap"
              c={optionIndex === correctIndex ? 'primary' : undefined}
            >
              {optionIndex === correctIndex ? (
                <CheckCircleIcon weight="fill" alt="Correct answer" aria-hidden={false} />
              ) : (
                <CircleIcon />
              )}
              <Text size="sm" flex={1}>
                {option[languageCode]}
              </Text>
            </Group>
          ))}
          {explanation && (
            <Text size="sm" c="dimmed">
              {explanation[languageCode]}
            </Text>
          )}
        </PreviewCard>
      ))}
    </>
  );
}
