import { LegendList } from '@legendapp/list/react-native';
import { type ReactNode, useMemo } from 'react';
import type { Reciter } from '../../domain/recitation';
import { useLocalization } from '../../i18n';
import { useEntitlement } from '../billing';
import { LIST_DRAW_DISTANCE } from '../../ui';
import { DownloadFailureBanner } from './download-failure-banner';
import { DownloadRow } from './download-row';
import { DownloadSummary } from './download-summary';
import { useDownloadState } from './use-downloads';

const ESTIMATED_ROW_HEIGHT = 69;
const ESTIMATED_HEADER_HEIGHT = 280;
/** The first rows are on screen already, under the summary. */
const UNSCROLLED_ROW_COUNT = 4;

interface DownloadListProps {
  reciter: Reciter;
  initialSurah: number;
  onChangeReciter(reciterId: string): void;
}

export function DownloadList({
  reciter,
  initialSurah,
  onChangeReciter,
}: DownloadListProps): ReactNode {
  const { direction } = useLocalization();
  const { storedSurahs, queue, failure } = useDownloadState(reciter.id);
  const stored = storedSurahs[reciter.id];
  const { isPremium } = useEntitlement();
  const extraData = useMemo(() => ({ stored, queue, isPremium }), [stored, queue, isPremium]);
  // The files are listed within a few frames, so a skeleton would only flicker.
  if (!stored) return null;

  const initialIndex = reciter.surahs.indexOf(initialSurah);
  return (
    <>
      <LegendList
        testID="download-list"
        rtl={direction === 'rtl'}
        data={reciter.surahs}
        dataKey={reciter.id}
        extraData={extraData}
        keyExtractor={String}
        recycleItems
        drawDistance={LIST_DRAW_DISTANCE}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        estimatedHeaderSize={ESTIMATED_HEADER_HEIGHT}
        initialScrollIndex={initialIndex >= UNSCROLLED_ROW_COUNT ? initialIndex : undefined}
        ListHeaderComponent={
          <DownloadSummary
            reciter={reciter}
            storedSurahs={[...stored.values()]}
            onChangeReciter={onChangeReciter}
          />
        }
        renderItem={({ item: surah }) => (
          <DownloadRow
            reciter={reciter}
            surah={surah}
            isPremium={isPremium}
            stored={stored.get(surah)}
            queueIndex={queue.findIndex(
              (job) => job.reciter.id === reciter.id && job.surah === surah,
            )}
          />
        )}
      />
      {failure && <DownloadFailureBanner failure={failure} />}
    </>
  );
}
