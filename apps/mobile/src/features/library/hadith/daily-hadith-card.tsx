import { router } from 'expo-router';
import { ScrollIcon } from 'phosphor-react-native/src/icons/Scroll';
import type { ReactNode } from 'react';
import { DAILY_HADITH_LOADERS } from '../../../domain/library';
import { useLocalization } from '../../../i18n';
import { CardSkeleton } from '../card-skeleton';
import { DailyCard } from '../daily-card';
import { formatHadithText } from '../format-share-text';
import { formatSource } from '../format-source';
import { useDailyItem } from '../use-daily-item';

export function DailyHadithCard(): ReactNode {
  const localization = useLocalization();
  const { t, language } = localization;
  const hadith = useDailyItem('hadith', DAILY_HADITH_LOADERS);
  if (hadith === undefined) return <CardSkeleton />;
  if (hadith === null) return null;
  return (
    <DailyCard
      badge={{ label: t('library.hadith.daily'), icon: ScrollIcon, tone: 'accent' }}
      arabic={hadith.arabic}
      meaning={hadith.meaning[language]}
      source={formatSource(hadith, localization)}
      sharedText={formatHadithText(hadith, localization)}
      onOpen={() => router.push(`/hadith/${hadith.id}`)}
    />
  );
}
