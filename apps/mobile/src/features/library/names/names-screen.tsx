import type { DivineName } from '@islamic-all-one/content';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { getNameSearchText, loadDivineNames } from '../../../domain/library';
import { type Localization, useLocalization } from '../../../i18n';
import { ChipGroup, ItemList, Screen, SearchField, SPACING, Text } from '../../../ui';
import { FeaturedAyah } from '../featured-ayah';
import { ListFilters } from '../list-filters';
import { NoFavourites } from '../no-favourites';
import { NoResults } from '../no-results';
import { useIsFavourite } from '../use-favourites';
import { useSearch } from '../use-search';
import { NameRow } from './name-row';

const AYAH_OF_THE_NAMES = { surah: 20, ayah: 8 };

type NameFilter = 'all' | 'favourites';

function getSearchText(name: DivineName, { language }: Localization): string {
  return getNameSearchText(name, language);
}

export function NamesScreen(): ReactNode {
  const { t } = useLocalization();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<NameFilter>('all');
  const isFavourite = useIsFavourite('name');
  const matches = useSearch(loadDivineNames(), getSearchText, query);
  const isWholeList = filter === 'all' && query === '';
  const EmptyState = query === '' ? NoFavourites : NoResults;
  const introduction = (
    <View style={{ marginBottom: SPACING.md }}>
      <FeaturedAyah quran={AYAH_OF_THE_NAMES} meaning={t('library.names.introduction')} />
    </View>
  );
  const listNote = (
    <Text variant="caption" color="textMuted" style={{ marginTop: SPACING.lg }}>
      {t('library.names.listNote')}
    </Text>
  );

  function showAll(): void {
    setQuery('');
    setFilter('all');
  }

  return (
    <Screen title={t('library.names.title')} isScrollable={false}>
      <ListFilters>
        <SearchField label={t('library.names.search')} value={query} onChangeText={setQuery} />
        <ChipGroup<NameFilter>
          label={t('library.names.filterLabel')}
          options={[
            { value: 'all', label: t('library.all') },
            { value: 'favourites', label: t('library.favourites.title') },
          ]}
          value={filter}
          onChange={setFilter}
        />
      </ListFilters>
      <ItemList
        items={filter === 'all' ? matches : matches.filter(isFavourite)}
        filterKey={`${filter} ${query}`}
        variant="plain"
        estimatedItemHeight={72}
        renderItem={(name) => <NameRow name={name} />}
        header={isWholeList ? introduction : undefined}
        footer={isWholeList ? listNote : undefined}
        emptyState={<EmptyState onShowAll={showAll} />}
      />
    </Screen>
  );
}
