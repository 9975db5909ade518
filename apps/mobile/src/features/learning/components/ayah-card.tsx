import type { QuranReference } from '@islamic-all-one/content';
import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { getQuranText } from '../../../domain/library';
import { Card, ScriptureText, SPACING, useTheme } from '../../../ui';
import { SourceLine } from '../../library';
import { AyahAudio } from '../audio/ayah-audio';

interface AyahCardProps {
  quran: QuranReference;
  /** Marks each word that has this letter. Marking the letter alone would break the word's joins. */
  highlightedGlyph?: string;
}

export function AyahCard({ quran, highlightedGlyph }: AyahCardProps): ReactNode {
  const { colors } = useTheme();
  const highlightStyle = { color: colors.accent, backgroundColor: colors.accentSubtle };
  const wordsAndSpaces = getQuranText(quran).split(/( )/);
  return (
    <Card style={{ gap: SPACING.md }}>
      <ScriptureText>
        {wordsAndSpaces.map((text, index) =>
          highlightedGlyph && text.includes(highlightedGlyph) ? (
            <NativeText key={index} style={highlightStyle}>
              {text}
            </NativeText>
          ) : (
            text
          ),
        )}
      </ScriptureText>
      <SourceLine quran={quran} />
      <AyahAudio quran={quran} />
    </Card>
  );
}
