import { Image } from 'expo-image';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocalization } from '../../../i18n';
import { useServices } from '../../../services';
import {
  DARK_THEME,
  DirectionView,
  IconButton,
  LightStatusBar,
  Row,
  SPACING,
  Text,
} from '../../../ui';
import type { PostMedia } from '../types';
import { type SwipeDirection, ZoomableView } from './zoomable-view';

interface ImageViewerProps {
  images: PostMedia[];
  index: number;
  /** Null closes the viewer. */
  onIndexChange(index: number | null): void;
}

export function ImageViewer({ images, index, onIndexChange }: ImageViewerProps): ReactNode {
  const { t, direction } = useLocalization();
  const { apiUrl } = useServices();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const url = `${apiUrl}${images[index]?.url}`;
  const title = t('feed.media.photo', { position: index + 1, total: images.length });
  const closeViewer = (): void => onIndexChange(null);

  function handleSwipe(swipe: SwipeDirection): void {
    if (swipe === 'vertical') return closeViewer();
    const nextIndex = index + ((swipe === 'left') === (direction === 'ltr') ? 1 : -1);
    if (images[nextIndex]) onIndexChange(nextIndex);
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={closeViewer}
    >
      <LightStatusBar />
      {/* On Android, a modal is outside the app's root view for gestures. */}
      <GestureHandlerRootView>
        <DirectionView
          direction={direction}
          style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        >
          <Row style={styles.bar}>
            <IconButton
              icon={XIcon}
              color="onImage"
              label={t('common.close')}
              onPress={closeViewer}
            />
          </Row>
          <ZoomableView key={url} onSwipe={handleSwipe}>
            <Image
              source={url}
              placeholder={`${url}/thumbnail`}
              contentFit="contain"
              placeholderContentFit="contain"
              allowDownscaling={false}
              accessibilityLabel={title}
              style={StyleSheet.absoluteFill}
            />
          </ZoomableView>
          <Row style={styles.bar}>
            {images.length > 1 && (
              <>
                <IconButton
                  icon={CaretLeftIcon}
                  color="onImage"
                  isDirectional
                  label={t('feed.media.previous')}
                  isDisabled={index === 0}
                  onPress={() => onIndexChange(index - 1)}
                />
                <Text color="onImage" align="center" aria-live="polite" style={styles.title}>
                  {title}
                </Text>
                <IconButton
                  icon={CaretRightIcon}
                  color="onImage"
                  isDirectional
                  label={t('feed.media.next')}
                  isDisabled={index === images.length - 1}
                  onPress={() => onIndexChange(index + 1)}
                />
              </>
            )}
          </Row>
        </DirectionView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: DARK_THEME.colors.background },
  bar: { minHeight: 56, paddingHorizontal: SPACING.xs },
  title: { flex: 1 },
});
