import { LegendList } from '@legendapp/list/react-native';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { normalizeSearchText } from '../../domain/search-text';
import { useLocalization } from '../../i18n';
import type { InstalledApp } from '../../services/wellbeing';
import { ErrorState, ListSkeleton, SearchField, SPACING, StateView } from '../../ui';
import { useInstalledApps } from './queries';

const ESTIMATED_ROW_HEIGHT = 60;

interface AppListProps {
  /** Scrolls with the list. */
  header: ReactNode;
  /** These come first. */
  pinnedPackages: string[];
  renderApp(app: InstalledApp): ReactNode;
}

/** The installed apps by name, with a search field. */
export function AppList({ header, pinnedPackages, renderApp }: AppListProps): ReactNode {
  const { t, direction } = useLocalization();
  const { data: apps, isError, refetch } = useInstalledApps();
  const [query, setQuery] = useState('');
  if (isError) return <ErrorState onRetry={() => void refetch()} />;
  if (!apps) return <ListSkeleton rowCount={8} />;

  const searchText = normalizeSearchText(query);
  const isPinned = (app: InstalledApp): boolean => pinnedPackages.includes(app.packageName);
  const matchingApps = apps.filter((app) => app.searchText.includes(searchText));
  const listedApps = [
    ...matchingApps.filter(isPinned),
    ...matchingApps.filter((app) => !isPinned(app)),
  ];

  return (
    <>
      <View style={styles.gutters}>
        <SearchField label={t('wellbeing.apps.search')} value={query} onChangeText={setQuery} />
      </View>
      <LegendList
        testID="app-list"
        data={listedApps}
        extraData={renderApp}
        rtl={direction === 'rtl'}
        recycleItems
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        keyboardShouldPersistTaps="handled"
        keyExtractor={(app) => app.packageName}
        renderItem={({ item }) => renderApp(item)}
        ListHeaderComponent={<View style={styles.gutters}>{header}</View>}
        ListEmptyComponent={
          <StateView
            icon={MagnifyingGlassIcon}
            title={t('wellbeing.apps.noMatch')}
            message={t('wellbeing.apps.neverBlocked')}
          />
        }
        style={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  gutters: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  list: { flex: 1 },
});
