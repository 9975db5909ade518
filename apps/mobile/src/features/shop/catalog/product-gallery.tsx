import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useLocalization } from '../../../i18n';
import { DirectionView, RADIUS, Row, SPACING, Touchable, useTheme } from '../../../ui';
import { ProductImage } from '../product-image';

const ASPECT_RATIO = 1.08;

export function ProductGallery({ images }: { images: readonly string[] }): ReactNode {
  const { t, direction } = useLocalization();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const pageWidth = useWindowDimensions().width - 2 * SPACING.lg;
  const pagerRef = useRef<ScrollView>(null);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const pages = images.length > 0 ? images : [undefined];
  // Android and iOS report the scroll offset differently in a right-to-left layout. The pager is
  // therefore laid out left to right and mirrored, and each image is mirrored back.
  const mirrorStyle = direction === 'rtl' && styles.mirrored;

  return (
    <View style={styles.gallery}>
      <DirectionView direction="ltr" style={[styles.pager, mirrorStyle]}>
        <ScrollView
          ref={pagerRef}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) =>
            setSelectedIndex(Math.round(nativeEvent.contentOffset.x / pageWidth))
          }
        >
          {pages.map((path, index) => (
            <ProductImage
              key={index}
              path={path}
              style={[{ width: pageWidth, aspectRatio: ASPECT_RATIO }, mirrorStyle]}
            />
          ))}
        </ScrollView>
      </DirectionView>
      {images.length > 1 && (
        <Row role="radiogroup" style={styles.thumbnails}>
          {images.map((path, index) => (
            <Touchable
              key={index}
              role="radio"
              aria-checked={index === selectedIndex}
              label={t('shop.product.image', { position: index + 1, total: images.length })}
              onPress={() =>
                pagerRef.current?.scrollTo({ x: index * pageWidth, animated: !isMotionReduced })
              }
              style={[
                styles.thumbnail,
                { borderColor: index === selectedIndex ? colors.primary : 'transparent' },
              ]}
            >
              <ProductImage path={path} style={styles.thumbnailImage} />
            </Touchable>
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { gap: SPACING.sm },
  pager: { borderRadius: RADIUS.card, overflow: 'hidden' },
  mirrored: { transform: [{ scaleX: -1 }] },
  thumbnails: { flexWrap: 'wrap', justifyContent: 'center' },
  thumbnail: { padding: 2, borderWidth: 2, borderRadius: RADIUS.button },
  thumbnailImage: { width: 44, borderRadius: RADIUS.small },
});
