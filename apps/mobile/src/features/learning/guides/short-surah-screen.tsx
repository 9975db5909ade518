import { SHORT_SURAH_IDS } from '@islamic-all-one/content';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { getBasmala } from '../../../domain/quran';
import { useLocalization } from '../../../i18n';
import { FeatureCard, Screen, ScriptureText } from '../../../ui';
import { PagerButtons } from '../../library';
import { MissingContentScreen } from '../components/missing-content-screen';
import { RecitationCard } from '../components/recitation-card';

export function ShortSurahScreen(): ReactNode {
  const { t } = useLocalization();
  const params = useLocalSearchParams<{ surahId: string }>();
  const title = t('learning.surahs.title');
  const surahId = SHORT_SURAH_IDS.find((id) => id === params.surahId);
  if (!surahId) return <MissingContentScreen title={title} />;

  return (
    <Screen
      key={surahId}
      title={title}
      footer={
        <PagerButtons
          index={SHORT_SURAH_IDS.indexOf(surahId)}
          pageCount={SHORT_SURAH_IDS.length}
          onChangeIndex={(index) => router.setParams({ surahId: SHORT_SURAH_IDS[index] })}
        />
      }
    >
      <FeatureCard>
        <ScriptureText color="gold" align="center" size={24}>
          {getBasmala()}
        </ScriptureText>
      </FeatureCard>
      <RecitationCard id={surahId} />
    </Screen>
  );
}
