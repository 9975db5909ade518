import type { QuranReference } from '@islamic-all-one/content';
import type { ReactNode } from 'react';
import { getQuranText } from '../../../domain/library';
import { Card, ScriptureText, SPACING } from '../../../ui';
import { SourceLine } from '../../library';
import { AyahAudio } from '../audio/ayah-audio';

export function AyahCard({ quran }: { quran: QuranReference }): ReactNode {
  return (
    <Card style={{ gap: SPACING.md }}>
      <ScriptureText>{getQuranText(quran)}</ScriptureText>
      <SourceLine quran={quran} />
      <AyahAudio quran={quran} />
    </Card>
  );
}
