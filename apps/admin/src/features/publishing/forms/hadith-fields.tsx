import type { Hadith } from '@islamic-all-one/content';
import { Alert } from '@mantine/core';
import { InfoIcon } from '@phosphor-icons/react';
import type { ReactNode } from 'react';
import { Section } from '../../../ui/section';
import { LocalizedField } from '../fields/localized-field';
import { SelectField } from '../fields/select-field';
import { SourceField } from '../fields/source-field';
import { TextField } from '../fields/text-field';
import { useField } from '../fields/use-field';
import { TOPIC_LABELS } from '../labels';

export function HadithFields(): ReactNode {
  const credit = useField<Hadith['credit']>('credit').value;
  return (
    <>
      {credit && (
        <Alert color="info" icon={<InfoIcon />} role="note">
          The app credits this text to {credit.publisher}. Check their terms before you change its
          wording.
        </Alert>
      )}
      <Section title="Text">
        <TextField path="arabic" label="Arabic text" isScripture />
        <LocalizedField
          path="meaning"
          label="Meaning"
          hint="In Arabic, write a short explanation."
          minRows={3}
        />
      </Section>
      <Section title="Source">
        <SourceField path="source" />
        <LocalizedField path="narrator" label="Narrator" isOptional />
        <LocalizedField path="grade" label="Grade" isOptional />
      </Section>
      <Section title="In the app’s lists">
        <SelectField path="topic" label="Topic" labelByValue={TOPIC_LABELS} />
        <LocalizedField
          path="title"
          label="Key sentence"
          hint="Lists show it in place of a long hadith."
          isOptional
        />
      </Section>
    </>
  );
}
