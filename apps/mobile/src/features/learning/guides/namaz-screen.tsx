import { router } from 'expo-router';
import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import { TableIcon } from 'phosphor-react-native/src/icons/Table';
import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { ListCard, ListRow, Screen, SectionTitle } from '../../../ui';
import { ReviewNotice } from '../components/review-notice';
import { GuideList } from './guide-list';

export function NamazScreen(): ReactNode {
  const { t } = useLocalization();
  return (
    <Screen title={t('learning.namaz.title')}>
      <SectionTitle>{t('learning.namaz.purity')}</SectionTitle>
      <GuideList section="purity" />
      <SectionTitle>{t('learning.namaz.dailyPrayer')}</SectionTitle>
      <GuideList section="daily-prayer" />
      <ListCard>
        <ListRow
          icon={TableIcon}
          tone="accent"
          title={t('learning.rakahs.title')}
          subtitle={t('learning.rakahs.summary')}
          onPress={() => router.push('/namaz/rakahs')}
        />
        <ListRow
          icon={BookOpenTextIcon}
          tone="accent"
          title={t('learning.surahs.title')}
          subtitle={t('learning.surahs.summary')}
          onPress={() => router.push('/namaz/surahs')}
        />
      </ListCard>
      <SectionTitle>{t('learning.namaz.otherPrayers')}</SectionTitle>
      <GuideList section="other-prayers" />
      <ReviewNotice />
    </Screen>
  );
}
