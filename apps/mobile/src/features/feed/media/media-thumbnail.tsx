import { Image } from 'expo-image';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../services';
import { Icon, MOTION_DURATION_MS, useTheme } from '../../../ui';
import type { PostMedia } from '../types';

/** Fills its parent with the thumbnail of `image`. An icon shows until it has loaded. */
export function MediaThumbnail({ image }: { image: PostMedia }): ReactNode {
  const { colors } = useTheme();
  const { apiUrl } = useServices();
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.frame, { backgroundColor: colors.border }]}
    >
      <Icon icon={ImageIcon} size={28} color="textMuted" weight="duotone" />
      <Image
        source={`${apiUrl}${image.url}/thumbnail`}
        transition={MOTION_DURATION_MS}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center' } });
