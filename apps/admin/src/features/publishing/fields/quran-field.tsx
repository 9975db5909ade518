import type { QuranReference } from '@islamic-all-one/content';
import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { QuranText } from '../preview/quran-text';
import { NumberField } from './number-field';
import { useField } from './use-field';

export function QuranField({
  path,
  showsText = true,
}: {
  path: string;
  showsText?: boolean;
}): ReactNode {
  const { value } = useField<Partial<QuranReference>>(path);
  return (
    <>
      <Group align="flex-start">
        <NumberField path={`${path}.surah`} label="Surah number" />
        <NumberField path={`${path}.ayah`} label="Ayah" />
        <NumberField path={`${path}.endAyah`} label="Up to ayah" isOptional />
        {showsText && <NumberField path={`${path}.startWord`} label="From word" isOptional />}
      </Group>
      {showsText && <QuranText reference={value} />}
    </>
  );
}
