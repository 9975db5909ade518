import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getProductDescription, getProductName, type Product } from '../../../domain/shop';
import { useLocalization } from '../../../i18n';
import { Row, SPACING, Text } from '../../../ui';
import { DeliveryCard } from '../delivery-card';
import { useFormatPrice } from '../use-format-price';
import { ProductGallery } from './product-gallery';
import { StockBadge } from './stock-badge';

export function ProductDetails({ product }: { product: Product }): ReactNode {
  const { language } = useLocalization();
  const formatPrice = useFormatPrice();
  const description = getProductDescription(product, language);
  return (
    <>
      <ProductGallery images={product.images} />
      <View style={styles.texts}>
        <Text role="heading" variant="heading">
          {getProductName(product, language)}
        </Text>
        <Row style={styles.priceRow}>
          <Text variant="title" color="primary">
            {formatPrice(product.price, product.currency)}
          </Text>
          <StockBadge stock={product.stock} />
        </Row>
        {description ? <Text color="textMuted">{description}</Text> : null}
      </View>
      <DeliveryCard />
    </>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.xs, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
  priceRow: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
