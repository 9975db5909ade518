import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getProductName, LOW_STOCK_THRESHOLD, type Product } from '../../../domain/shop';
import { useLocalization } from '../../../i18n';
import { Card, MIN_TOUCH_SIZE, Row, SPACING, Text, Touchable } from '../../../ui';
import { openProduct } from '../navigation';
import { ProductImage } from '../product-image';
import { useFormatPrice } from '../use-format-price';
import { QuickAddButton } from './quick-add-button';
import { StockBadge } from './stock-badge';

const MAX_NAME_LINE_COUNT = 3;

export function ProductCard({ product }: { product: Product }): ReactNode {
  const { t, language } = useLocalization();
  const name = getProductName(product, language);
  const price = useFormatPrice()(product.price, product.currency);
  const isSoldOut = product.stock === 0;
  return (
    <Card isPadded={false} style={styles.fill}>
      <Touchable
        label={[name, price, ...(isSoldOut ? [t('shop.product.soldOut')] : [])].join(', ')}
        onPress={() => openProduct(product.id)}
        style={styles.fill}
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
            numberOfLines={MAX_NAME_LINE_COUNT}
            style={styles.fill}
          >
            {name}
          </Text>
          <Row style={styles.priceRow}>
            <Text
              weight="semibold"
              isTabular
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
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
  fill: { flexGrow: 1 },
  soldOut: { opacity: 0.5 },
  badge: { position: 'absolute', top: SPACING.sm, start: SPACING.sm, end: SPACING.sm },
  texts: { flexGrow: 1, paddingHorizontal: SPACING.md, paddingTop: 10, paddingBottom: 6 },
  priceRow: { minHeight: MIN_TOUCH_SIZE, marginEnd: MIN_TOUCH_SIZE - SPACING.sm },
  price: { flexShrink: 1 },
  addButton: { position: 'absolute', bottom: 6, end: 6 },
});
