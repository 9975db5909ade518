import type { Hadith } from '@islamic-all-one/content';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import type { Language } from '../../../ui/languages';
import { formatSource } from '../content-kinds';
import type { Incomplete } from '../document';
import { PreviewCard } from './preview-card';

interface HadithPreviewProps {
  document: Incomplete<Hadith>;
  languageCode: Language['code'];
}

export function HadithPreview({ document, languageCode }: HadithPreviewProps): ReactNode {
  const { title, arabic, meaning, narrator, grade, source } = document;
  return (
    <PreviewCard>
      {title && <Text fw={600}>{title[languageCode]}</Text>}
      <Text lang="ar" dir="rtl" className="scripture">
        {arabic}
      </Text>
      <Text>{meaning?.[languageCode]}</Text>
      <Text size="sm" c="dimmed">
        {[narrator?.[languageCode], grade?.[languageCode]].filter(Boolean).join(' · ')}
      </Text>
      <Text size="sm" c="primary" fw={500}>
        {formatSource(source, languageCode)}
      </Text>
    </PreviewCard>
  );
}
