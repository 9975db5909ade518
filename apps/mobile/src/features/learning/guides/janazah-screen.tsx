import type { QuranReference } from '@islamic-all-one/content';
import type { ReactNode } from 'react';
import { listJanazahGuides } from '../../../domain/learning';
import { getQuranText } from '../../../domain/library';
import { useLocalization } from '../../../i18n';
import { FeatureCard, Screen, ScriptureText, SPACING, Text } from '../../../ui';
import { formatSource } from '../../library';
import { ReviewNotice } from '../components/review-notice';
import { GuideList } from './guide-list';

/** "We belong to Allah, and to Him we return." */
const ISTIRJA: QuranReference = { surah: 2, ayah: 156, startWord: 6 };

export function JanazahScreen(): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  return (
    <Screen title={t('learning.janazah.title')}>
      <FeatureCard style={{ gap: SPACING.xs }}>
        <ScriptureText color="gold" align="center">
          {getQuranText(ISTIRJA)}
        </ScriptureText>
        <Text color="onImage" align="center">
          {t('learning.janazah.istirja')}
        </Text>
        <Text variant="caption" color="gold" align="center">
          {formatSource({ quran: ISTIRJA }, localization)}
        </Text>
      </FeatureCard>
      <GuideList guides={listJanazahGuides()} />
      <ReviewNotice />
    </Screen>
  );
}
