import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getProductName, LOW_STOCK_THRESHOLD, type Product } from '../../../domain/shop';
import { useLocalization } from '../../../i18n';
import { Card, getFontStyle, MIN_TOUCH_SIZE, Row, SPACING, Text, Touchable } from '../../../ui';
import { openProduct } from '../navigation';
import { ProductImage } from '../product-image';
import { useFormatPrice } from '../use-format-price';
import { QuickAddButton } from './quick-add-button';
import { StockBadge } from './stock-badge';

const NAME_LINE_COUNT = 2;

export function ProductCard({ product }: { product: Product }): ReactNode {
  const { t, language } = useLocalization();
  const { fontScale } = useWindowDimensions();
  const name = getProductName(product, language);
  const price = useFormatPrice()(product.price, product.currency);
  const isSoldOut = product.stock === 0;
  // Every name takes the same height, so that the cards of a row line up.
  const nameHeight = NAME_LINE_COUNT * getFontStyle(language, 'label').lineHeight * fontScale;
  return (
    <Card isPadded={false}>
      <Touchable
        label={[name, price, ...(isSoldOut ? [t('shop.product.soldOut')] : [])].join(', ')}
        onPress={() => openProduct(product.id)}
      >
        <ProductImage path={product.images[0]} style={isSoldOut && styles.soldOut} />
        {product.stock <= LOW_STOCK_THRESHOLD && (
          <Row style={styles.badge}>
            <StockBadge stock={product.stock} />
          </Row>
        )}
        <View style={styles.texts}>
          <Text
            variant="label"
            weight="medium"
            numberOfLines={NAME_LINE_COUNT}
            style={{ minHeight: nameHeight }}
          >
            {name}
          </Text>
          <Row style={styles.priceRow}>
            <Text
              weight="semibold"
              isTabular
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.price}
            >
              {price}
            </Text>
          </Row>
        </View>
      </Touchable>
      {!isSoldOut && (
        <View style={styles.addButton}>
          <QuickAddButton product={product} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  soldOut: { opacity: 0.5 },
  badge: { position: 'absolute', top: SPACING.sm, start: SPACING.sm, end: SPACING.sm },
  texts: { paddingHorizontal: SPACING.md, paddingTop: 10, paddingBottom: 6 },
  priceRow: { minHeight: MIN_TOUCH_SIZE, marginEnd: MIN_TOUCH_SIZE - SPACING.sm },
  price: { flexShrink: 1 },
  addButton: { position: 'absolute', bottom: 6, end: 6 },
});
