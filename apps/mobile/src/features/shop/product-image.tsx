import { Image } from 'expo-image';
import { ShoppingBagIcon } from 'phosphor-react-native/src/icons/ShoppingBag';
import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useServices } from '../../services';
import { Icon, MOTION_DURATION_MS, useTheme } from '../../ui';

interface ProductImageProps {
  /** A path on the API server. */
  path: string | undefined;
  style?: StyleProp<ViewStyle>;
}

/**
 * A square. Its icon shows if there is no image, or if it fails to load. The 960 px thumbnail fills
 * a phone's width, so every screen shares one cached file.
 */
export function ProductImage({ path, style }: ProductImageProps): ReactNode {
  const { colors } = useTheme();
  const { apiUrl } = useServices();
  // A list recycles this component for other paths.
  const [failedPath, setFailedPath] = useState<string>();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.primarySubtle }, style]}>
      {(!path || path === failedPath) && (
        <Icon icon={ShoppingBagIcon} size={28} color="primary" weight="duotone" />
      )}
      {path ? (
        <Image
          source={{ uri: `${apiUrl}${path}/thumbnail` }}
          recyclingKey={path}
          onError={() => setFailedPath(path)}
          transition={MOTION_DURATION_MS}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
