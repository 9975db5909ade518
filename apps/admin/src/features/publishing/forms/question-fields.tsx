import type { QuizQuestion } from '@islamic-all-one/content';
import { Button, Group, NativeSelect } from '@mantine/core';
import { PlusIcon } from '@phosphor-icons/react';
import type { ReactNode } from 'react';
import type { Incomplete } from '../document';
import { LocalizedField } from '../fields/localized-field';
import { useField } from '../fields/use-field';

const MIN_OPTION_COUNT = 2;
const MAX_OPTION_COUNT = 5;

export function QuestionFields({ path }: { path: string }): ReactNode {
  const { value, setValue, getError } = useField<Incomplete<QuizQuestion>>(path);
  const { options = [], correctIndex } = value ?? {};
  const answerOptions = options.map((_, index) => ({
    value: String(index),
    label: `Answer ${index + 1}`,
  }));

  function removeLastOption(): void {
    const isCorrectRemoved = correctIndex === options.length - 1;
    setValue({
      ...value,
      options: options.slice(0, -1),
      correctIndex: isCorrectRemoved ? undefined : correctIndex,
    });
  }

  return (
    <>
      <LocalizedField path={`${path}.question`} label="Question" />
      {answerOptions.map(({ value: index, label }) => (
        <LocalizedField key={index} path={`${path}.options.${index}`} label={label} />
      ))}
      <Group align="flex-end" gap="sm">
        <NativeSelect
          label="Correct answer"
          w={260}
          data={[{ value: '', label: 'Choose one', disabled: true }, ...answerOptions]}
          value={String(correctIndex ?? '')}
          error={getError('correctIndex')}
          onChange={({ target }) => setValue({ ...value, correctIndex: Number(target.value) })}
        />
        {options.length < MAX_OPTION_COUNT && (
          <Button
            variant="default"
            leftSection={<PlusIcon />}
            onClick={() => setValue({ ...value, options: [...options, {}] })}
          >
            Add an answer
          </Button>
        )}
        {options.length > MIN_OPTION_COUNT && (
          <Button variant="subtle" color="danger" onClick={removeLastOption}>
            Remove answer {options.length}
          </Button>
        )}
      </Group>
      <LocalizedField
        path={`${path}.explanation`}
        label="Explanation"
        hint="Shown after the correct answer."
        isOptional
      />
    </>
  );
}
