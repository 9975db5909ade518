import { router } from 'expo-router';
import { HandbagIcon } from 'phosphor-react-native/src/icons/Handbag';
import type { ReactNode } from 'react';
import { getProductName, getQuantity, getQuantityLimit, type Product } from '../../../domain/shop';
import { useLocalization } from '../../../i18n';
import { Button, Row, SPACING, Stepper } from '../../../ui';
import { useCart } from '../cart/use-cart';

export function ProductActions({ product }: { product: Product }): ReactNode {
  const { t, language } = useLocalization();
  const cart = useCart();
  const quantity = getQuantity(cart.items, product.id);

  if (quantity === 0) {
    const isSoldOut = product.stock === 0;
    return (
      <Button
        icon={HandbagIcon}
        label={isSoldOut ? t('shop.product.soldOut') : t('shop.product.add')}
        isDisabled={isSoldOut}
        onPress={() => cart.addProduct(product)}
      />
    );
  }
  return (
    <Row gap={SPACING.md}>
      <Stepper
        label={t('shop.cart.quantity', { name: getProductName(product, language) })}
        value={quantity}
        min={0}
        max={getQuantityLimit(product)}
        onChange={(nextQuantity) => cart.updateItem(product.id, { quantity: nextQuantity })}
      />
      <Button
        label={t('shop.product.viewCart')}
        onPress={() => router.navigate('/cart')}
        style={{ flex: 1 }}
      />
    </Row>
  );
}
