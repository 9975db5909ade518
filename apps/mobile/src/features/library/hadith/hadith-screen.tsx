import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { loadBundledHadith } from '../../../domain/library';
import { useLocalization } from '../../../i18n';
import { Screen } from '../../../ui';
import { CardSkeleton } from '../card-skeleton';
import { FavouriteButton } from '../favourite-button';
import { formatHadithText } from '../format-share-text';
import { MissingItem } from '../missing-item';
import { TextActions } from '../text-actions';
import { useMergedItem } from '../use-published-content';
import { HadithDetails } from './hadith-details';

export function HadithScreen(): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { id } = useLocalSearchParams<{ id: string }>();
  const { item: hadith, isLoading } = useMergedItem('hadith', loadBundledHadith(), id);
  const title = t('library.hadith.title');

  if (isLoading || !hadith) {
    return <Screen title={title}>{isLoading ? <CardSkeleton /> : <MissingItem />}</Screen>;
  }
  return (
    <Screen
      title={title}
      subtitle={hadith.topic === 'general' ? undefined : t(`library.hadith.topics.${hadith.topic}`)}
      actions={
        <>
          <FavouriteButton kind="hadith" id={hadith.id} />
          <TextActions text={formatHadithText(hadith, localization)} />
        </>
      }
    >
      <HadithDetails hadith={hadith} />
    </Screen>
  );
}
