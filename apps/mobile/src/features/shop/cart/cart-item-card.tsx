import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  calculateLineTotal,
  type CartItem,
  type CartLine,
  getProductName,
} from '../../../domain/shop';
import { useLocalization } from '../../../i18n';
import { Card, IconButton, RADIUS, Row, SPACING, Stepper, Text, Touchable } from '../../../ui';
import { openProduct } from '../navigation';
import { ProductImage } from '../product-image';
import { useFormatPrice } from '../use-format-price';
import { CartProblemBanner } from './cart-problem-banner';

interface CartItemCardProps extends CartLine {
  onChange(changes: Partial<CartItem>): void;
}

export function CartItemCard({
  item,
  problem,
  quantityLimit,
  onChange,
}: CartItemCardProps): ReactNode {
  const { t, language } = useLocalization();
  const formatPrice = useFormatPrice();
  const name = getProductName(item, language);
  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <Row gap={SPACING.md}>
        <Touchable label={name} onPress={() => openProduct(item.productId)}>
          <ProductImage path={item.image} style={styles.image} />
        </Touchable>
        <View style={styles.details}>
          <Row gap={0}>
            <Text weight="medium" style={styles.name}>
              {name}
            </Text>
            <View style={styles.remove}>
              <IconButton
                icon={TrashIcon}
                size={20}
                color="textMuted"
                label={t('shop.cart.remove', { name })}
                onPress={() => onChange({ quantity: 0 })}
              />
            </View>
          </Row>
          <Row style={styles.amounts}>
            <Text weight="semibold" isTabular>
              {formatPrice(calculateLineTotal(item), item.currency)}
            </Text>
            <Stepper
              label={t('shop.cart.quantity', { name })}
              value={item.quantity}
              min={1}
              max={quantityLimit}
              onChange={(quantity) => onChange({ quantity })}
            />
          </Row>
        </View>
      </Row>
      {problem && (
        <CartProblemBanner
          item={item}
          problem={problem}
          onResolve={() => onChange(problem.resolution)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, gap: SPACING.md },
  image: { width: 84, borderRadius: RADIUS.small },
  details: { flex: 1, gap: SPACING.xs },
  name: { flex: 1 },
  remove: {
    alignSelf: 'flex-start',
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.xs,
    marginEnd: -SPACING.xs,
  },
  amounts: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
