import type { StepRecitationId } from '@islamic-all-one/content';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { getStepRecitations } from '../../../domain/learning';
import { getSurahNames } from '../../../domain/quran';
import { useLocalization } from '../../../i18n';
import { ListRow, NumberStar, ScriptureText } from '../../../ui';

export function ShortSurahRow({ id }: { id: StepRecitationId }): ReactNode {
  const { language } = useLocalization();
  const { title, recitation } = getStepRecitations()[id];
  if (!('quran' in recitation)) throw new Error(`recitation ${id} must have a Quran reference`);
  const { surah } = recitation.quran;
  const arabicName = (
    <ScriptureText size={22} color="primary" maxFontSizeMultiplier={1.3}>
      {getSurahNames(surah).ar}
    </ScriptureText>
  );
  return (
    <ListRow
      leading={<NumberStar number={surah} />}
      title={title[language]}
      trailing={language === 'ar' ? undefined : arabicName}
      onPress={() => router.push(`/namaz/surahs/${id}`)}
    />
  );
}
