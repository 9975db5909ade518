import type { Recitation } from '@islamic-all-one/content';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import type { Language } from '../../../ui/languages';
import { formatSource } from '../content-kinds';
import type { Incomplete } from '../document';
import { QuranText } from './quran-text';

interface RecitationPreviewProps {
  recitation: Incomplete<Recitation>;
  languageCode: Language['code'];
}

export function RecitationPreview({ recitation, languageCode }: RecitationPreviewProps): ReactNode {
  const { pronunciation, meaning } = recitation;
  return (
    <>
      {'quran' in recitation && <QuranText reference={recitation.quran} />}
      {'arabic' in recitation && (
        <Text lang="ar" dir="rtl" className="scripture">
          {recitation.arabic}
        </Text>
      )}
      {languageCode !== 'ar' && (
        <Text size="sm" c="dimmed">
          {languageCode === 'bn' ? pronunciation?.bangla : pronunciation?.latin}
        </Text>
      )}
      <Text>{meaning?.[languageCode]}</Text>
      {'source' in recitation && (
        <Text size="sm" c="primary" fw={500}>
          {formatSource(recitation.source, languageCode)}
        </Text>
      )}
    </>
  );
}
