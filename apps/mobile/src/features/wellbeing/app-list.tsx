import { LegendList } from '@legendapp/list/react-native';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { normalizeSearchText } from '../../domain/search-text';
import { useLocalization } from '../../i18n';
import type { InstalledApp } from '../../services/wellbeing';
import { ErrorState, ListSkeleton, SearchField, SPACING, StateView } from '../../ui';
import { useInstalledApps } from './queries';

// On Hermes, localeCompare constructs a native collator for each comparison.
const compareNames = new Intl.Collator().compare;

interface AppListProps {
  /** Scrolls with the list. */
  header: ReactNode;
  /** These come first. */
  ruledPackages: string[];
  renderApp(app: InstalledApp): ReactNode;
}

/** The installed apps by name, with a search field. */
export function AppList({ header, ruledPackages, renderApp }: AppListProps): ReactNode {
  const { t, direction } = useLocalization();
  const { data: apps, isError, refetch } = useInstalledApps();
  const [query, setQuery] = useState('');
  if (isError) return <ErrorState onRetry={() => void refetch()} />;
  if (!apps) return <ListSkeleton rowCount={8} />;

  const getRank = (app: InstalledApp): number => (ruledPackages.includes(app.packageName) ? 0 : 1);
  const matchingApps = apps
    .filter((app) => normalizeSearchText(app.name).includes(normalizeSearchText(query)))
    .sort((a, b) => getRank(a) - getRank(b) || compareNames(a.name, b.name));

  return (
    <>
      <View style={styles.gutters}>
        <SearchField label={t('wellbeing.apps.search')} value={query} onChangeText={setQuery} />
      </View>
      <LegendList
        testID="app-list"
        data={matchingApps}
        extraData={renderApp}
        rtl={direction === 'rtl'}
        recycleItems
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
