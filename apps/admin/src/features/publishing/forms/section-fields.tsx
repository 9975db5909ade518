import { Button, Group, TagsInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { LocalizedField } from '../fields/localized-field';
import { QuranField } from '../fields/quran-field';
import { SelectField } from '../fields/select-field';
import { useField } from '../fields/use-field';
import { STEP_RECITATIONS } from '../step-recitations';
import { ILLUSTRATION_LABELS } from './illustration-labels';

const RECITATION_LABELS = Object.fromEntries(
  Object.entries(STEP_RECITATIONS).map(([id, { title }]) => [id, title.en]),
);

export function SectionFields({ path }: { path: string }): ReactNode {
  const examples = useField<string[]>(`${path}.examples`, true);
  const quran = useField<object>(`${path}.quran`, true);
  return (
    <>
      <LocalizedField path={`${path}.heading`} label="Heading" />
      <LocalizedField path={`${path}.text`} label="Text" minRows={3} />
      <Group align="flex-end" gap="sm">
        <SelectField
          path={`${path}.illustration`}
          label="Drawing"
          labelByValue={ILLUSTRATION_LABELS}
          isOptional
        />
        <SelectField
          path={`${path}.recitationId`}
          label="Words to recite"
          labelByValue={RECITATION_LABELS}
          isOptional
        />
        <TagsInput
          label="Arabic examples to read aloud"
          placeholder="Type one, then press Enter"
          flex="1 1 240px"
          value={examples.value ?? []}
          error={examples.getError()}
          onChange={examples.setValue}
        />
        <Button variant="default" onClick={() => quran.setValue(quran.value ? undefined : {})}>
          {quran.value ? 'Remove the ayah' : 'Quote an ayah'}
        </Button>
      </Group>
      {quran.value && <QuranField path={`${path}.quran`} />}
    </>
  );
}
