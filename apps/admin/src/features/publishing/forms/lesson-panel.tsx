import type { Lesson } from '@islamic-all-one/content';
import { Badge, Divider, Flex, Group, Stack, Text, ThemeIcon, UnstyledButton } from '@mantine/core';
import { CaretDownIcon, CaretRightIcon } from '@phosphor-icons/react';
import type { ReactNode } from 'react';
import { formatCount } from '../../../ui/format';
import { createQuestion, createSection } from '../content-kinds';
import type { Incomplete } from '../document';
import { ListField } from '../fields/list-field';
import { LocalizedField } from '../fields/localized-field';
import { useField } from '../fields/use-field';
import { BasisFields } from './basis-fields';
import { QuestionFields } from './question-fields';
import { SectionFields } from './section-fields';

interface LessonPanelProps {
  index: number;
  isOpen: boolean;
  actions: ReactNode;
  onToggle(): void;
}

export function LessonPanel({ index, isOpen, actions, onToggle }: LessonPanelProps): ReactNode {
  const path = `lessons.${index}`;
  const { value, hasErrors } = useField<Incomplete<Lesson>>(path);
  const { title, sections = [], quiz = [] } = value ?? {};
  const CaretIcon = isOpen ? CaretDownIcon : CaretRightIcon;

  return (
    <div role="group" aria-label={`Lesson ${index + 1}`}>
      <Divider />
      <Group px="lg" wrap="nowrap">
        <UnstyledButton
          flex={1}
          py="sm"
          aria-expanded={isOpen}
          data-has-errors={hasErrors && !isOpen}
          onClick={onToggle}
        >
          <Group component="span" gap="sm" wrap="nowrap">
            <CaretIcon size={14} style={{ flexShrink: 0 }} />
            <ThemeIcon variant="light" radius="xl" fz="sm" fw={600}>
              {index + 1}
            </ThemeIcon>
            <Flex component="span" wrap="wrap" align="center" columnGap="sm">
              <Text span size="sm" fw={600}>
                {title?.en || 'Untitled lesson'}
              </Text>
              <Text span size="xs" c="dimmed">
                {formatCount(sections.length, 'section')}, {formatCount(quiz.length, 'question')}
              </Text>
              {hasErrors && (
                <Badge component="span" color="danger">
                  Needs attention
                </Badge>
              )}
            </Flex>
          </Group>
        </UnstyledButton>
        {actions}
      </Group>
      {isOpen && (
        <Stack p="lg" pt={4}>
          <LocalizedField path={`${path}.title`} label="Lesson title" />
          <ListField
            path={`${path}.sections`}
            noun="section"
            minItemCount={1}
            createItem={createSection}
            renderItem={(itemPath) => <SectionFields path={itemPath} />}
          />
          <ListField
            path={`${path}.quiz`}
            noun="question"
            minItemCount={1}
            createItem={createQuestion}
            renderItem={(itemPath) => <QuestionFields path={itemPath} />}
          />
          <ListField
            path={`${path}.basis`}
            noun="source"
            minItemCount={0}
            createItem={() => ({ quran: {} })}
            renderItem={(itemPath) => <BasisFields path={itemPath} />}
          />
        </Stack>
      )}
    </div>
  );
}
