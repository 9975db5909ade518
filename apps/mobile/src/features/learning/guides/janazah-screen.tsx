import type { QuranReference } from '@islamic-all-one/content';
import type { ReactNode } from 'react';
import { listJanazahGuides } from '../../../domain/learning';
import { useLocalization } from '../../../i18n';
import { Screen } from '../../../ui';
import { FeaturedAyah } from '../../library';
import { ReviewNotice } from '../components/review-notice';
import { GuideList } from './guide-list';

/** "We belong to Allah, and to Him we return." */
const ISTIRJA: QuranReference = { surah: 2, ayah: 156, startWord: 6 };

export function JanazahScreen(): ReactNode {
  const { t } = useLocalization();
  return (
    <Screen title={t('learning.janazah.title')}>
      <FeaturedAyah quran={ISTIRJA} meaning={t('learning.janazah.istirja')} />
      <GuideList guides={listJanazahGuides()} />
      <ReviewNotice />
    </Screen>
  );
}
