import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { normalizeSearchText } from '../../domain/search-text';
import { useLocalization } from '../../i18n';
import type { InstalledApp, WellbeingPermission } from '../../services/wellbeing';
import { ErrorState, ItemList, ListSkeleton, SearchField, SPACING, StateView } from '../../ui';
import { PermissionBanner } from './permission-banner';
import { type SearchableApp, useInstalledApps } from './queries';

const ESTIMATED_ROW_HEIGHT = 61;

interface AppListProps {
  /** Each that is missing has a banner above the first row. */
  permissions: WellbeingPermission[];
  /** These come first. */
  pinnedPackages: string[];
  renderApp(app: InstalledApp): ReactNode;
}

/** The installed apps by name, with a search field. */
export function AppList({ permissions, pinnedPackages, renderApp }: AppListProps): ReactNode {
  const { t } = useLocalization();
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
      <View style={styles.search}>
        <SearchField label={t('wellbeing.apps.search')} value={query} onChangeText={setQuery} />
      </View>
      <ItemList<SearchableApp>
        variant="grouped"
        items={listedApps}
        estimatedItemHeight={ESTIMATED_ROW_HEIGHT}
        filterKey={searchText ? 'search' : 'all'}
        renderItem={renderApp}
        header={
          <View>
            {permissions.map((permission) => (
              <PermissionBanner key={permission} permission={permission} style={styles.banner} />
            ))}
          </View>
        }
        emptyState={
          <StateView
            icon={MagnifyingGlassIcon}
            title={t('wellbeing.apps.noMatch')}
            message={t('wellbeing.apps.neverBlocked')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  banner: { marginBottom: SPACING.md },
});
