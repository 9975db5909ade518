import type { Recitation } from '@islamic-all-one/content';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getRecitationArabic, selectPronunciation } from '../../domain/library';
import { useLocalization } from '../../i18n';
import { ScriptureText, SPACING, Text } from '../../ui';
import { SourceLine } from './source-line';

/** The Arabic text, its pronunciation, its meaning and its source, for use inside a card. */
export function RecitationView({ recitation }: { recitation: Recitation }): ReactNode {
  const { language } = useLocalization();
  const pronunciation = selectPronunciation(recitation.pronunciation, language);
  return (
    <View style={{ gap: SPACING.sm }}>
      <ScriptureText>{getRecitationArabic(recitation)}</ScriptureText>
      {pronunciation !== null && <Text color="primary">{pronunciation}</Text>}
      {/* In Arabic this is an explanation, which must not read as more words to recite. */}
      <Text color={language === 'ar' ? 'textMuted' : 'text'}>{recitation.meaning[language]}</Text>
      <SourceLine {...recitation} />
    </View>
  );
}
