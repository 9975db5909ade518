import type { StepRecitationId } from '@islamic-all-one/content';
import type { ReactNode } from 'react';
import { getStepRecitations } from '../../../domain/learning';
import { useLocalization } from '../../../i18n';
import { Card, SPACING, Text } from '../../../ui';
import { RecitationView } from '../../library';
import { AyahAudio } from '../audio/ayah-audio';
import { TextAudio } from '../audio/text-audio';

export function RecitationCard({ id }: { id: StepRecitationId }): ReactNode {
  const { language } = useLocalization();
  const { title, recitation } = getStepRecitations()[id];
  return (
    <Card style={{ gap: SPACING.md }}>
      <Text role="heading" variant="label" weight="semibold" color="accent">
        {title[language]}
      </Text>
      <RecitationView recitation={recitation} />
      {'quran' in recitation ? (
        <AyahAudio quran={recitation.quran} />
      ) : (
        <TextAudio clipId={id} title={title[language]} text={recitation.arabic} />
      )}
    </Card>
  );
}
