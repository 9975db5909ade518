import { SHORT_SURAH_IDS } from '@islamic-all-one/content';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { getStepRecitations } from '../../../domain/learning';
import { useLocalization } from '../../../i18n';
import { ListCard, ListRow, NumberStar, Screen } from '../../../ui';

export function ShortSurahsScreen(): ReactNode {
  const { t, language } = useLocalization();
  const recitations = getStepRecitations();
  return (
    <Screen title={t('learning.surahs.title')} subtitle={t('learning.surahs.summary')}>
      <ListCard>
        {SHORT_SURAH_IDS.map((id, index) => (
          <ListRow
            key={id}
            leading={<NumberStar number={index + 1} />}
            title={recitations[id].title[language]}
            onPress={() => router.push(`/namaz/surahs/${id}`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
