import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { type ReactElement, type ReactNode, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { listAyahPassages, listPagePassages } from '../../../domain/quran';
import type { Translation } from '../../../domain/quran-translation';
import { useLocalization } from '../../../i18n';
import { useRecitedAyah } from '../../recitation';
import { AyahRow } from './ayah-row';
import { estimateRowHeight } from './estimate-row-height';
import { PageRow } from './page-row';
import { PassageFrame } from './passage-frame';
import {
  findItemIndex,
  getItemKey,
  getItemType,
  listReaderItems,
  type ReaderItem,
} from './reader-item';
import { SurahHeading } from './surah-heading';
import { useReaderScroll } from './use-reader-scroll';

interface PassageListProps {
  surah: number;
  /** Read on mount only. */
  initialAyah: number;
  markedAyah: number | null;
  layout: 'ayah' | 'page';
  textSize: number;
  translation: Translation | null;
  footer: ReactElement;
  /** The user, or the recitation, has moved to `ayah`. */
  onChangeAyah(ayah: number): void;
  onSelectAyah(ayah: number): void;
}

export function PassageList({
  surah,
  initialAyah,
  markedAyah,
  layout,
  textSize,
  translation,
  footer,
  onChangeAyah,
  onSelectAyah,
}: PassageListProps): ReactNode {
  const { direction } = useLocalization();
  const { width } = useWindowDimensions();
  const listRef = useRef<LegendListRef>(null);
  const [anchorAyah] = useState(initialAyah);
  const passages = useMemo(
    () => (layout === 'page' ? listPagePassages(surah, anchorAyah) : listAyahPassages(surah)),
    [layout, surah, anchorAyah],
  );
  const items = useMemo(() => listReaderItems(passages), [passages]);
  const hasTranslation = layout === 'ayah' && translation !== null;
  const recitedAyah = useRecitedAyah(surah);
  const scrollProps = useReaderScroll({ listRef, passages, recitedAyah, onChangeAyah });
  const highlights = useMemo(() => ({ recitedAyah, markedAyah }), [recitedAyah, markedAyah]);

  function renderItem({ item }: { item: ReaderItem }): ReactNode {
    if (item === 'heading') return <SurahHeading surah={surah} hasPlayButton={layout === 'page'} />;
    if (item === 'footer') return footer;
    const rowProps = { passage: item, textSize, onSelectAyah, ...highlights };
    return (
      <PassageFrame passage={item} hasDivider={layout === 'ayah'}>
        {layout === 'page' ? (
          <PageRow {...rowProps} />
        ) : (
          <AyahRow {...rowProps} translation={translation} />
        )}
      </PassageFrame>
    );
  }

  return (
    <View testID="reader-viewport" style={{ flex: 1 }}>
      <LegendList
        ref={listRef}
        testID="reader-list"
        rtl={direction === 'rtl'}
        data={items}
        extraData={highlights}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={renderItem}
        recycleItems
        estimatedItemSize={estimateRowHeight(passages, anchorAyah, {
          textSize,
          width,
          hasTranslation,
        })}
        // Ayah 1 opens with the heading above it.
        initialScrollIndex={anchorAyah > 1 ? findItemIndex(passages, anchorAyah) : undefined}
        {...scrollProps}
      />
    </View>
  );
}
