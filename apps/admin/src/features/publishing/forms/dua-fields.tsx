import { Group, MultiSelect, SegmentedControl, SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';
import { listOptions } from '../../../ui/format';
import { requestConfirmation } from '../../../ui/request-confirmation';
import { Section } from '../../../ui/section';
import { createSource } from '../content-kinds';
import type { ContentDocument } from '../document';
import { LocalizedField } from '../fields/localized-field';
import { NumberField } from '../fields/number-field';
import { QuranField } from '../fields/quran-field';
import { SourceField } from '../fields/source-field';
import { TextField } from '../fields/text-field';
import { useField } from '../fields/use-field';
import { OCCASION_LABELS } from '../labels';

const ORIGIN_OPTIONS = listOptions({ hadith: 'From a hadith', quran: 'From the Quran' });

export function DuaFields(): ReactNode {
  const occasions = useField<string[]>('occasions');
  const recitation = useField<ContentDocument>('recitation');
  const isFromQuran = recitation.value?.quran !== undefined;

  function changeOrigin(origin: string): void {
    const { pronunciation, meaning, arabic } = recitation.value ?? {};
    const originFields = origin === 'quran' ? { quran: {} } : { source: createSource() };
    const applyOrigin = (): void =>
      recitation.setValue({ pronunciation, meaning, ...originFields });
    if (!arabic) return applyOrigin();
    requestConfirmation({
      title: 'Use words from the Quran?',
      message: 'The Arabic text and the source that you entered are removed.',
      confirmLabel: 'Remove them',
      onConfirm: applyOrigin,
    });
  }

  return (
    <>
      <Section title="About">
        <LocalizedField path="title" label="Title" />
        <Group align="flex-start">
          <MultiSelect
            label="Occasions"
            flex="1 1 260px"
            data={listOptions(OCCASION_LABELS)}
            value={occasions.value}
            error={occasions.getError()}
            onChange={occasions.setValue}
          />
          <NumberField path="repeatCount" label="Times to say it" />
        </Group>
        <LocalizedField path="note" label="When or how to say it" isOptional />
      </Section>
      <Section
        title="Words"
        action={
          <SegmentedControl
            aria-label="Origin"
            data={ORIGIN_OPTIONS}
            value={isFromQuran ? 'quran' : 'hadith'}
            onChange={changeOrigin}
          />
        }
      >
        {isFromQuran ? (
          <QuranField path="recitation.quran" />
        ) : (
          <>
            <TextField path="recitation.arabic" label="Arabic text" isScripture />
            <SourceField path="recitation.source" />
          </>
        )}
        <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="sm">
          <TextField path="recitation.pronunciation.latin" label="Pronunciation in Latin letters" />
          <TextField
            path="recitation.pronunciation.bangla"
            label="Pronunciation in Bangla letters"
          />
        </SimpleGrid>
        <LocalizedField
          path="recitation.meaning"
          label="Meaning"
          hint="In Arabic, write a short explanation."
          minRows={3}
        />
      </Section>
    </>
  );
}
