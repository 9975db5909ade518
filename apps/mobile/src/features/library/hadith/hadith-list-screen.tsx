import { type Hadith, HADITH_TOPICS, type HadithTopic } from '@islamic-all-one/content';
import { type ReactNode, useState } from 'react';
import { getHadithSearchText, isImportedHadithId } from '../../../domain/library';
import { type Localization, useLocalization } from '../../../i18n';
import { ChipGroup, ItemList, ListSkeleton, Screen, SearchField } from '../../../ui';
import { formatSource } from '../format-source';
import { ListFilters } from '../list-filters';
import { NoFavourites } from '../no-favourites';
import { NoResults } from '../no-results';
import { useIsFavourite } from '../use-favourites';
import { useHadithList } from '../use-published-content';
import { useSearch } from '../use-search';
import { HadithCard } from './hadith-card';
import { HadithDownloadCard } from './hadith-download-card';
import { RemoveDownloadButton } from './remove-download-button';

type HadithFilter = 'all' | 'favourites' | HadithTopic;

function getSearchText(hadith: Hadith, localization: Localization): string {
  return `${getHadithSearchText(hadith, localization.language)} ${formatSource(hadith, localization)}`;
}

export function HadithListScreen(): ReactNode {
  const { t } = useLocalization();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<HadithFilter>('all');
  const { items, isLoading, isComplete } = useHadithList();
  const hasImportedHadith = items.some(({ id }) => isImportedHadithId(id));
  const isFavourite = useIsFavourite('hadith');
  const matches = useSearch(items, getSearchText, query).filter((hadith) =>
    filter === 'favourites' ? isFavourite(hadith) : filter === 'all' || hadith.topic === filter,
  );
  const topics = HADITH_TOPICS.filter((topic) => items.some((hadith) => hadith.topic === topic));
  const EmptyState = filter === 'favourites' && query === '' ? NoFavourites : NoResults;

  function showAll(): void {
    setQuery('');
    setFilter('all');
  }

  return (
    <Screen
      title={t('library.hadith.title')}
      subtitle={
        isComplete ? t('library.hadith.count', { count: matches.length }) : t('common.loading')
      }
      isScrollable={false}
      actions={hasImportedHadith && <RemoveDownloadButton onRemove={showAll} />}
    >
      <ListFilters>
        <SearchField label={t('library.hadith.search')} value={query} onChangeText={setQuery} />
        <ChipGroup<HadithFilter>
          label={t('library.hadith.topicLabel')}
          options={[
            { value: 'all', label: t('library.all') },
            { value: 'favourites', label: t('library.favourites.title') },
            ...topics.map((topic) => ({
              value: topic,
              label: t(`library.hadith.topics.${topic}`),
            })),
          ]}
          value={filter}
          onChange={setFilter}
        />
      </ListFilters>
      {isLoading || (!isComplete && matches.length === 0) ? (
        <ListSkeleton />
      ) : (
        <ItemList
          items={matches}
          filterKey={`${filter} ${query}`}
          estimatedItemHeight={220}
          renderItem={(hadith) => <HadithCard hadith={hadith} />}
          header={
            filter === 'all' && query === '' ? (
              <HadithDownloadCard isUpdate={hasImportedHadith} />
            ) : undefined
          }
          emptyState={<EmptyState onShowAll={showAll} />}
        />
      )}
    </Screen>
  );
}
