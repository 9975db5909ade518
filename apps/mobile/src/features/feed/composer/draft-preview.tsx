import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../services';
import { Icon, MIN_TOUCH_SIZE, RADIUS, Touchable, useTheme } from '../../../ui';
import { PlayBadge } from '../media/play-badge';

interface DraftPreviewProps {
  /** An image, or the poster of a video. */
  fileName: string;
  isVideo: boolean;
  removeLabel: string;
  isDisabled: boolean;
  onRemove(): void;
}

export function DraftPreview({
  fileName,
  isVideo,
  removeLabel,
  isDisabled,
  onRemove,
}: DraftPreviewProps): ReactNode {
  const { colors } = useTheme();
  const { mediaStore } = useServices();
  const { data: uri } = useQuery({
    queryKey: ['draftFile', fileName],
    queryFn: () => mediaStore.resolveUri(fileName),
  });
  return (
    <View
      style={[
        styles.preview,
        isVideo ? styles.video : styles.image,
        { backgroundColor: colors.border },
      ]}
    >
      <Image aria-hidden source={uri} style={StyleSheet.absoluteFill} />
      {isVideo && <PlayBadge />}
      <Touchable
        label={removeLabel}
        disabled={isDisabled}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <View style={[styles.removeBadge, { backgroundColor: colors.scrim }]}>
          <Icon icon={XIcon} size={16} color="onImage" weight="bold" />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    overflow: 'hidden',
  },
  image: { flexGrow: 1, flexBasis: '40%', height: 132 },
  video: { width: '100%', aspectRatio: 16 / 9 },
  removeButton: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeBadge: { padding: 6, borderRadius: RADIUS.pill },
});
