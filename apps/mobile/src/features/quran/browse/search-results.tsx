import { LegendList } from '@legendapp/list/react-native';
import { router } from 'expo-router';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { type ReactNode, useMemo } from 'react';
import { useLocalization } from '../../../i18n';
import { ListSkeleton, StateView } from '../../../ui';
import { useTranslation } from '../translations/use-translation';
import { listSearchItems } from './search-items';
import { SearchResultRow } from './search-result-row';

const ESTIMATED_ROW_HEIGHT = 140;

export function SearchResults({ query }: { query: string }): ReactNode {
  const { t, direction } = useLocalization();
  const { translation, isLoading } = useTranslation();
  const items = useMemo(() => listSearchItems(query, translation), [query, translation]);
  const translationAction = {
    label: t('quran.translations.add'),
    onPress: () => router.push('/translations'),
  };
  return (
    <LegendList
      testID="search-results"
      rtl={direction === 'rtl'}
      data={items}
      dataKey={query}
      extraData={query}
      keyExtractor={(_, index) => `${query} ${index}`}
      getItemType={(item) => item.kind}
      renderItem={({ item }) => <SearchResultRow item={item} query={query} />}
      recycleItems
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListEmptyComponent={
        isLoading ? (
          <ListSkeleton />
        ) : (
          <StateView
            icon={MagnifyingGlassIcon}
            title={t('quran.search.emptyTitle')}
            message={t(
              translation ? 'quran.search.emptyMessage' : 'quran.search.arabicOnlyMessage',
            )}
            action={translation ? undefined : translationAction}
          />
        )
      }
    />
  );
}
