import { Button } from '@mantine/core';
import { PlusIcon } from '@phosphor-icons/react';
import { type ReactNode, useState } from 'react';
import { ReorderButtons } from '../../../ui/reorder-buttons';
import { Section } from '../../../ui/section';
import { createLesson } from '../content-kinds';
import { LocalizedField } from '../fields/localized-field';
import { SelectField } from '../fields/select-field';
import { useList } from '../fields/use-list';
import { ILLUSTRATION_LABELS } from './illustration-labels';
import { LessonPanel } from './lesson-panel';

export function CourseFields(): ReactNode {
  const { items: lessons, addItem, moveItem, confirmRemoval } = useList('lessons');
  const [openLessonId, setOpenLessonId] = useState(lessons.length === 1 ? lessons[0]?.id : null);

  function addLesson(): void {
    const lesson = createLesson();
    addItem(lesson);
    setOpenLessonId(lesson.id);
  }

  return (
    <>
      <Section title="About">
        <LocalizedField path="title" label="Course title" />
        <LocalizedField path="summary" label="Summary" minRows={2} />
        <SelectField
          path="illustration"
          label="Cover drawing"
          labelByValue={ILLUSTRATION_LABELS}
          isOptional
        />
      </Section>
      <Section
        title="Lessons"
        description="The app lists them in this order."
        isFlush
        action={
          <Button variant="light" leftSection={<PlusIcon />} onClick={addLesson}>
            Add a lesson
          </Button>
        }
      >
        {lessons.map(({ id }, index) => {
          const itemName = `lesson ${index + 1}`;
          return (
            <LessonPanel
              key={String(id)}
              index={index}
              isOpen={id === openLessonId}
              onToggle={() => setOpenLessonId(id === openLessonId ? null : id)}
              actions={
                <ReorderButtons
                  itemName={itemName}
                  index={index}
                  itemCount={lessons.length}
                  minItemCount={1}
                  onMove={(toIndex) => moveItem(index, toIndex)}
                  onRemove={() => confirmRemoval(index, itemName)}
                />
              }
            />
          );
        })}
      </Section>
    </>
  );
}
