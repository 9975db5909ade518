import type { Guide } from '@islamic-all-one/content';
import { router } from 'expo-router';
import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import { TableIcon } from 'phosphor-react-native/src/icons/Table';
import type { ReactNode } from 'react';
import { listNamazGuides } from '../../../domain/learning';
import { useLocalization } from '../../../i18n';
import { ListCard, ListRow, Screen, SectionTitle } from '../../../ui';
import { ReviewNotice } from '../components/review-notice';
import { GuideList } from './guide-list';

function selectGuides(section: Guide['section']): Guide[] {
  return listNamazGuides().filter((guide) => guide.section === section);
}

export function NamazScreen(): ReactNode {
  const { t } = useLocalization();
  return (
    <Screen title={t('learning.namaz.title')}>
      <SectionTitle>{t('learning.namaz.purity')}</SectionTitle>
      <GuideList guides={selectGuides('purity')} />
      <SectionTitle>{t('learning.namaz.dailyPrayer')}</SectionTitle>
      <GuideList guides={selectGuides('daily-prayer')} />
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
      <GuideList guides={selectGuides('other-prayers')} />
      <ReviewNotice />
    </Screen>
  );
}
