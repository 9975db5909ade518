import type { Dua } from '@islamic-all-one/content';
import { Badge, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import type { Language } from '../../../ui/languages';
import type { Incomplete } from '../document';
import { PreviewCard } from './preview-card';
import { RecitationPreview } from './recitation-preview';

interface DuaPreviewProps {
  document: Incomplete<Dua>;
  languageCode: Language['code'];
}

export function DuaPreview({ document, languageCode }: DuaPreviewProps): ReactNode {
  const { title, note, recitation = {}, repeatCount = 1 } = document;
  return (
    <PreviewCard>
      <Group justify="space-between" wrap="nowrap">
        <Text fw={600}>{title?.[languageCode]}</Text>
        {repeatCount > 1 && <Badge>× {repeatCount}</Badge>}
      </Group>
      {note && (
        <Text size="sm" c="dimmed">
          {note[languageCode]}
        </Text>
      )}
      <RecitationPreview recitation={recitation} languageCode={languageCode} />
    </PreviewCard>
  );
}
