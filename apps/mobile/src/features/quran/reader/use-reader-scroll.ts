import type { LegendListRef } from '@legendapp/list/react-native';
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { estimateAyahOffset, findPassageIndex, type Passage } from '../../../domain/quran';
import { BASMALA_AYAH, getDisplayedAyah } from '../../../domain/recitation';
import { SECOND_MS } from '../../../domain/time';
import { useServices } from '../../../services';
import { findItemIndex, type ReaderItem } from './reader-item';

/** After a scroll gesture, the list leaves the recitation unfollowed for this long. */
const FOLLOW_DELAY_MS = 6 * SECOND_MS;
/** Covers the error of estimating an ayah's lines from the length of its text. */
const PARAGRAPH_MARGIN = 80;
/** How far beyond the screen rows are mounted, once the user has scrolled. */
const DRAW_DISTANCE = 250;
/** Above 0, because the list lands on an ayah exactly only if it has measured the row above. */
const INITIAL_DRAW_DISTANCE = 16;

interface ReaderScrollOptions {
  listRef: RefObject<LegendListRef | null>;
  passages: readonly Passage[];
  recitedAyah: number | null;
  onChangeAyah(ayah: number): void;
}

interface ScrollProps {
  drawDistance: number;
  onUserScroll(): void;
  onScrollEndDrag(): void;
  onFirstVisibleItemChanged(info: { item: ReaderItem }): void;
}

/** Reports the ayah that the user scrolls to, and follows the recitation while they do not scroll. */
export function useReaderScroll({
  listRef,
  passages,
  recitedAyah,
  onChangeAyah,
}: ReaderScrollOptions): ScrollProps {
  const { clock } = useServices();
  const isMotionReduced = useReducedMotion();
  /** Null until the user scrolls, and again once the list follows the recitation. */
  const lastGestureMsRef = useRef<number | null>(null);
  const [hasScrolled, setHasScrolled] = useState(false);
  const previousAyahRef = useRef(recitedAyah);

  const followAyah = useEffectEvent((ayah: number) => {
    const list = listRef.current;
    const elapsedMs = clock.getNow().getTime() - (lastGestureMsRef.current ?? -Infinity);
    const passage = passages[findPassageIndex(passages, ayah)];
    if (!list || !passage || elapsedMs < FOLLOW_DELAY_MS) return;

    lastGestureMsRef.current = null;
    onChangeAyah(getDisplayedAyah(ayah));
    const animated = !isMotionReduced;
    const index = findItemIndex(passages, ayah);
    const rowHeight = list.getState().sizeAtIndex(index);
    if (ayah === BASMALA_AYAH) {
      void list.scrollToOffset({ offset: 0, animated });
    } else if (ayah === passage.firstAyah || !rowHeight) {
      void list.scrollToIndex({ index, animated });
    } else {
      const viewOffset = PARAGRAPH_MARGIN - estimateAyahOffset(passage, ayah) * rowHeight;
      void list.scrollToIndex({ index, viewOffset: Math.min(viewOffset, 0), animated });
    }
  });

  useEffect(() => {
    // On mount the list stays on the ayah that was opened.
    if (recitedAyah !== null && recitedAyah !== previousAyahRef.current) followAyah(recitedAyah);
    previousAyahRef.current = recitedAyah;
  }, [recitedAyah]);

  const recordGesture = (): void => {
    lastGestureMsRef.current = clock.getNow().getTime();
    setHasScrolled(true);
  };
  return {
    // One row can be taller than the screen, so the reader opens with few rows.
    drawDistance: hasScrolled ? DRAW_DISTANCE : INITIAL_DRAW_DISTANCE,
    onUserScroll: recordGesture,
    onScrollEndDrag: recordGesture,
    onFirstVisibleItemChanged({ item }) {
      // Near the end of a surah, the opened ayah cannot reach the top; it stays the position.
      if (lastGestureMsRef.current === null || item === 'footer') return;
      onChangeAyah(item === 'heading' ? 1 : item.firstAyah);
    },
  };
}
