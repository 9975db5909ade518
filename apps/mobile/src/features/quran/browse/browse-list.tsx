import { LegendList } from '@legendapp/list/react-native';
import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  type AyahReference,
  formatAyahReference,
  getJuzStart,
  JUZ_COUNT,
  listSurahs,
} from '../../../domain/quran';
import { useLocalization } from '../../../i18n';
import { ChipGroup, LIST_DRAW_DISTANCE, SPACING, StateView } from '../../../ui';
import { BookmarkRow } from './bookmark-row';
import { ContinueCard } from './continue-card';
import { SectionRow } from './section-row';
import { SurahRow } from './surah-row';
import { useBookmarkList } from './use-bookmark-list';

const LIST_KINDS = ['surah', 'juz', 'bookmark'] as const;
const ESTIMATED_ROW_HEIGHT = 69;
const ESTIMATED_HEADER_HEIGHT = 200;

type BrowseItem =
  { kind: 'surah' | 'juz'; number: number } | { kind: 'bookmark'; reference: AyahReference };

function getItemKey(item: BrowseItem): string {
  return item.kind === 'bookmark' ? formatAyahReference(item.reference) : item.kind + item.number;
}

function renderItem({ item }: { item: BrowseItem }): ReactNode {
  if (item.kind === 'bookmark') return <BookmarkRow reference={item.reference} />;
  if (item.kind === 'surah') return <SurahRow surah={item.number} />;
  return <SectionRow kind="juz" number={item.number} reference={getJuzStart(item.number)} />;
}

/** The surahs, the juz or the bookmarks, under the "continue reading" card. */
export function BrowseList(): ReactNode {
  const { t, direction } = useLocalization();
  const [kind, setKind] = useState<BrowseItem['kind']>('surah');
  const bookmarks = useBookmarkList(kind === 'bookmark');

  const items = useMemo((): BrowseItem[] => {
    if (kind === 'surah') return listSurahs().map(({ number }) => ({ kind, number }));
    if (kind === 'juz') {
      return Array.from({ length: JUZ_COUNT }, (_, index) => ({ kind, number: index + 1 }));
    }
    return bookmarks.map((reference) => ({ kind, reference }));
  }, [kind, bookmarks]);

  return (
    <LegendList
      testID="browse-list"
      rtl={direction === 'rtl'}
      data={items}
      keyExtractor={getItemKey}
      getItemType={(item) => item.kind}
      renderItem={renderItem}
      recycleItems
      drawDistance={LIST_DRAW_DISTANCE}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      estimatedHeaderSize={ESTIMATED_HEADER_HEIGHT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <View style={styles.header}>
          <ContinueCard />
          <ChipGroup
            label={t('quran.lists.label')}
            options={LIST_KINDS.map((value) => ({ value, label: t(`quran.lists.${value}`) }))}
            value={kind}
            onChange={(value) => setKind(value)}
          />
        </View>
      }
      ListEmptyComponent={
        <StateView
          icon={BookmarkSimpleIcon}
          title={t('quran.bookmarks.emptyTitle')}
          message={t('quran.bookmarks.emptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingHorizontal: SPACING.lg },
});
