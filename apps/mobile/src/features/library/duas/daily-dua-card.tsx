import { router } from 'expo-router';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import type { ReactNode } from 'react';
import { DAILY_DUA_LOADERS, getRecitationArabic } from '../../../domain/library';
import { useLocalization } from '../../../i18n';
import { CardSkeleton } from '../card-skeleton';
import { DailyCard } from '../daily-card';
import { formatRecitationText } from '../format-share-text';
import { formatSource } from '../format-source';
import { useDailyItem } from '../use-daily-item';

export function DailyDuaCard(): ReactNode {
  const localization = useLocalization();
  const { t, language } = localization;
  const dua = useDailyItem('dua', DAILY_DUA_LOADERS);
  if (dua === undefined) return <CardSkeleton />;
  if (dua === null) return null;
  return (
    <DailyCard
      badge={{ label: t('library.duas.daily'), icon: SparkleIcon, tone: 'primary' }}
      title={dua.title[language]}
      arabic={getRecitationArabic(dua.recitation)}
      meaning={dua.recitation.meaning[language]}
      source={formatSource(dua.recitation, localization)}
      sharedText={formatRecitationText(dua, localization)}
      onOpen={() => router.push(`/duas/${dua.id}`)}
    />
  );
}
