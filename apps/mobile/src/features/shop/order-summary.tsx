import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateLineTotal, type CartItem, getProductName, type Totals } from '../../domain/shop';
import { useLocalization } from '../../i18n';
import { ListCard, RADIUS, Row, SPACING, Text } from '../../ui';
import { ProductImage } from './product-image';
import { TotalsSummary } from './totals-summary';
import { useFormatPrice } from './use-format-price';

interface OrderSummaryProps {
  items: readonly Omit<CartItem, 'currency'>[];
  totals: Totals;
  currency: string;
}

export function OrderSummary({ items, totals, currency }: OrderSummaryProps): ReactNode {
  const { t, language } = useLocalization();
  const formatPrice = useFormatPrice();
  return (
    <ListCard>
      {items.map((item) => (
        <Row key={item.productId} gap={SPACING.md} style={styles.item}>
          <ProductImage path={item.image} style={styles.image} />
          <View style={styles.texts}>
            <Text variant="label" weight="medium">
              {getProductName(item, language)}
            </Text>
            <Text variant="label" color="textMuted">
              {t('shop.itemCount', { count: item.quantity })}
            </Text>
          </View>
          <Text variant="label" weight="medium" isTabular>
            {formatPrice(calculateLineTotal(item), currency)}
          </Text>
        </Row>
      ))}
      <TotalsSummary totals={totals} currency={currency} />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  image: { width: 48, borderRadius: RADIUS.small },
  texts: { flex: 1 },
});
