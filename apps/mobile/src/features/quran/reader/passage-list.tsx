import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { type ReactElement, type ReactNode, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { findPassageIndex, listAyahPassages, listPagePassages } from '../../../domain/quran';
import type { Translation } from '../../../domain/quran-translation';
import { useLocalization } from '../../../i18n';
import { useRecitedAyah } from '../../recitation';
import { AyahRow } from './ayah-row';
import { PageRow } from './page-row';
import { PassageFrame } from './passage-frame';
import { SurahHeading } from './surah-heading';
import { useReaderScroll } from './use-reader-scroll';

/** A typical row's height, in multiples of the text size. */
const ESTIMATED_ROW_HEIGHTS = { ayah: 9, page: 36 };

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
  const listRef = useRef<LegendListRef>(null);
  const [anchorAyah] = useState(initialAyah);
  const passages = useMemo(
    () => (layout === 'page' ? listPagePassages(surah, anchorAyah) : listAyahPassages(surah)),
    [layout, surah, anchorAyah],
  );
  const recitedAyah = useRecitedAyah(surah);
  const scrollHandlers = useReaderScroll({ listRef, passages, recitedAyah, onChangeAyah });
  const highlights = useMemo(() => ({ recitedAyah, markedAyah }), [recitedAyah, markedAyah]);

  return (
    <View testID="reader-viewport" style={{ flex: 1 }}>
      <LegendList
        ref={listRef}
        testID="reader-list"
        rtl={direction === 'rtl'}
        data={passages}
        extraData={highlights}
        keyExtractor={({ firstAyah }) => String(firstAyah)}
        recycleItems
        estimatedItemSize={ESTIMATED_ROW_HEIGHTS[layout] * textSize}
        // Ayah 1 opens with the heading above it.
        initialScrollIndex={anchorAyah > 1 ? findPassageIndex(passages, anchorAyah) : undefined}
        ListHeaderComponent={<SurahHeading surah={surah} />}
        ListFooterComponent={footer}
        renderItem={({ item: passage }) => {
          const rowProps = { passage, textSize, onSelectAyah, ...highlights };
          return (
            <PassageFrame passage={passage} hasDivider={layout === 'ayah'}>
              {layout === 'page' ? (
                <PageRow {...rowProps} />
              ) : (
                <AyahRow {...rowProps} translation={translation} />
              )}
            </PassageFrame>
          );
        }}
        {...scrollHandlers}
      />
    </View>
  );
}
