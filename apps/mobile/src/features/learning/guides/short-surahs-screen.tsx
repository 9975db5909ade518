import { SHORT_SURAH_IDS } from '@islamic-all-one/content';
import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { ListCard, Screen } from '../../../ui';
import { ShortSurahRow } from './short-surah-row';

export function ShortSurahsScreen(): ReactNode {
  const { t } = useLocalization();
  return (
    <Screen title={t('learning.surahs.title')} subtitle={t('learning.surahs.summary')}>
      <ListCard>
        {SHORT_SURAH_IDS.map((id) => (
          <ShortSurahRow key={id} id={id} />
        ))}
      </ListCard>
    </Screen>
  );
}
