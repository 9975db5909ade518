import { router } from 'expo-router';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { searchDestinations } from '../../../domain/quran';
import { useLocalization } from '../../../i18n';
import { IconButton, Screen, SearchField, SPACING } from '../../../ui';
import { openReader } from '../open-reader';
import { BrowseList } from './browse-list';
import { SearchResults } from './search-results';

export function QuranScreen(): ReactNode {
  const { t } = useLocalization();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query).trim();

  function openTypedReference(): void {
    const [destination] = searchDestinations(query);
    if (destination?.kind === 'ayah') openReader(destination.reference);
  }

  return (
    <Screen
      isTabRoot
      isScrollable={false}
      title={t('common.tabs.quran')}
      actions={
        <>
          <IconButton
            icon={TranslateIcon}
            label={t('quran.translations.title')}
            onPress={() => router.push('/translations')}
          />
          <IconButton
            icon={DownloadSimpleIcon}
            label={t('recitation.downloads.title')}
            onPress={() => router.push('/downloads')}
          />
        </>
      }
    >
      <View style={styles.search}>
        <SearchField
          label={t('quran.search.label')}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={openTypedReference}
        />
      </View>
      {deferredQuery === '' ? <BrowseList /> : <SearchResults query={deferredQuery} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
