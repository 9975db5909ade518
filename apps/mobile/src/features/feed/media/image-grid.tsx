import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../../i18n';
import { Touchable } from '../../../ui';
import type { PostMedia } from '../types';
import { ImageViewer } from './image-viewer';
import { MediaFrame } from './media-frame';
import { MediaThumbnail } from './media-thumbnail';

const GRID_SIZE = { width: 4, height: 3 };
const GRID_GAP = 2;

/** The image indexes in each column, by the number of images. */
const COLUMN_LAYOUTS: Record<number, number[][]> = {
  1: [[0]],
  2: [[0], [1]],
  3: [[0], [1, 2]],
  4: [
    [0, 2],
    [1, 3],
  ],
};

/** One to four images. Pressing one opens it full screen. */
export function ImageGrid({ images }: { images: PostMedia[] }): ReactNode {
  const { t } = useLocalization();
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  function renderImage(index: number): ReactNode {
    const image = images[index];
    return (
      image && (
        <Touchable
          key={image.id}
          label={t('feed.media.photo', { position: index + 1, total: images.length })}
          onPress={() => setOpenIndex(index)}
          style={styles.cell}
        >
          <MediaThumbnail image={image} />
        </Touchable>
      )
    );
  }

  return (
    <MediaFrame size={(images.length === 1 && images[0]) || GRID_SIZE}>
      <View style={styles.grid}>
        {COLUMN_LAYOUTS[images.length]?.map((indexes) => (
          <View key={indexes[0]} style={styles.column}>
            {indexes.map(renderImage)}
          </View>
        ))}
      </View>
      {openIndex !== null && (
        <ImageViewer images={images} index={openIndex} onIndexChange={setOpenIndex} />
      )}
    </MediaFrame>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, flexDirection: 'row', gap: GRID_GAP },
  column: { flex: 1, gap: GRID_GAP },
  cell: { flex: 1 },
});
