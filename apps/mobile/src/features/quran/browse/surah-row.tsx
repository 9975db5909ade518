import type { ReactNode } from 'react';
import { getSurah } from '../../../domain/quran';
import { useLocalization } from '../../../i18n';
import { ScriptureText } from '../../../ui';
import { openReader } from '../open-reader';
import { useSurahDescription } from '../use-surah-description';
import { IndexRow } from './index-row';
import { StartPageLabel } from './start-page-label';

export function SurahRow({ surah }: { surah: number }): ReactNode {
  const { language } = useLocalization();
  const { names } = getSurah(surah);
  return (
    <IndexRow
      number={surah}
      title={names[language]}
      subtitle={useSurahDescription(surah)}
      onPress={() => openReader({ surah })}
      trailing={
        language === 'ar' ? (
          <StartPageLabel reference={{ surah, ayah: 1 }} />
        ) : (
          <ScriptureText size={24} color="primary" maxFontSizeMultiplier={1.2}>
            {names.ar}
          </ScriptureText>
        )
      }
    />
  );
}
