import type { Dua } from '@islamic-all-one/content';
import { router } from 'expo-router';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { getDuaSearchText } from '../../../domain/library';
import { type Localization, useLocalization } from '../../../i18n';
import {
  Card,
  IconButton,
  ItemList,
  ListSkeleton,
  Screen,
  SearchField,
  SPACING,
} from '../../../ui';
import { ListFilters } from '../list-filters';
import { NoResults } from '../no-results';
import { useDuas } from '../use-published-content';
import { useSearch } from '../use-search';
import { DuaRow } from './dua-row';
import { OccasionMenu } from './occasion-menu';

function getSearchText(dua: Dua, { t, language }: Localization): string {
  const occasions = dua.occasions.map((occasion) => t(`library.duas.occasions.${occasion}`));
  return [getDuaSearchText(dua, language), ...occasions].join(' ');
}

export function DuasScreen(): ReactNode {
  const { t } = useLocalization();
  const [query, setQuery] = useState('');
  const { items, isLoading } = useDuas();
  const matches = useSearch(items, getSearchText, query);

  function renderContent(): ReactNode {
    if (isLoading) return <ListSkeleton />;
    if (query.trim() === '') {
      return (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.menu}>
          <OccasionMenu duas={items} />
        </ScrollView>
      );
    }
    return (
      <ItemList
        items={matches}
        filterKey={query}
        estimatedItemHeight={150}
        renderItem={(dua) => (
          <Card isPadded={false}>
            <DuaRow dua={dua} />
          </Card>
        )}
        emptyState={<NoResults onShowAll={() => setQuery('')} />}
      />
    );
  }

  return (
    <Screen
      title={t('library.duas.title')}
      isScrollable={false}
      actions={
        <IconButton
          icon={HeartIcon}
          label={t('library.favourites.title')}
          onPress={() => router.push('/duas/occasions/favourites')}
        />
      }
    >
      <ListFilters>
        <SearchField label={t('library.duas.search')} value={query} onChangeText={setQuery} />
      </ListFilters>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  menu: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm },
});
