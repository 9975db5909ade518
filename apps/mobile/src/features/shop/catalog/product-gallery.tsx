import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useLocalization } from '../../../i18n';
import { DirectionView, RADIUS, Row, SPACING, Touchable, useTheme } from '../../../ui';
import { ProductImage } from '../product-image';

const ASPECT_RATIO = 1.08;

export function ProductGallery({ images }: { images: readonly string[] }): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const pageWidth = useWindowDimensions().width - 2 * SPACING.lg;
  const pagerRef = useRef<ScrollView>(null);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const pages = images.length > 0 ? images : [undefined];

  // Android and iOS report the scroll offset differently in a right-to-left layout.
  return (
    <DirectionView direction="ltr" style={styles.gallery}>
      <View style={styles.pager}>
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
              isFullSize
              style={{ width: pageWidth, aspectRatio: ASPECT_RATIO }}
            />
          ))}
        </ScrollView>
      </View>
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
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  gallery: { gap: SPACING.sm },
  pager: { borderRadius: RADIUS.card, overflow: 'hidden' },
  thumbnails: { flexWrap: 'wrap', justifyContent: 'center' },
  thumbnail: { padding: 2, borderWidth: 2, borderRadius: RADIUS.button },
  thumbnailImage: { width: 44, borderRadius: RADIUS.small },
});
