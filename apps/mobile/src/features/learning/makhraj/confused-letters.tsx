import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { listConfusedLetters } from '../../../domain/learning';
import { useLocalization } from '../../../i18n';
import { ListCard, ListRow, ScriptureText, SectionTitle } from '../../../ui';

export function ConfusedLetters({ letterId }: { letterId: string }): ReactNode {
  const { t, language } = useLocalization();
  const confusedLetters = listConfusedLetters(letterId);
  if (confusedLetters.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('learning.makhraj.confusedWith')}</SectionTitle>
      <ListCard>
        {confusedLetters.map(({ letter, difference }) => (
          <ListRow
            key={letter.id}
            leading={
              <ScriptureText color="accent" align="center" style={{ minWidth: 44 }}>
                {letter.glyph}
              </ScriptureText>
            }
            title={letter.name[language]}
            subtitle={difference[language]}
            onPress={() => router.setParams({ letterId: letter.id })}
          />
        ))}
      </ListCard>
    </>
  );
}
