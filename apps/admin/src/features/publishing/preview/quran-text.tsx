import type { QuranReference } from '@islamic-all-one/content';
import { Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { loadAyahTexts } from '../quran';

export function QuranText({ reference = {} }: { reference?: Partial<QuranReference> }): ReactNode {
  const { surah = 0, ayah = 0, endAyah = ayah, startWord = 1 } = reference;
  const { data: texts = [], isError } = useQuery({
    queryKey: ['ayah-texts', surah, ayah, endAyah],
    queryFn: () => loadAyahTexts(surah, ayah, endAyah),
    enabled: surah > 0 && ayah > 0,
  });

  if (isError)
    return (
      <Text size="sm" c="danger">
        The ayah’s text couldn’t be loaded.
      </Text>
    );
  if (texts.length === 0) return null;
  return (
    <Text lang="ar" dir="rtl" className="scripture">
      {texts
        .join(' \u06dd ')
        .split(' ')
        .slice(startWord - 1)
        .join(' ')}
    </Text>
  );
}
