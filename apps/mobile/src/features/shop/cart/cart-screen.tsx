import { router } from 'expo-router';
import { HandbagIcon } from 'phosphor-react-native/src/icons/Handbag';
import { type ReactNode, useState } from 'react';
import {
  type CartItem,
  countUnits,
  findCartProblem,
  getProductName,
  getQuantityLimit,
  MAX_QUANTITY,
} from '../../../domain/shop';
import { useLocalization } from '../../../i18n';
import { Banner, Button, Screen, StateView } from '../../../ui';
import { useRequireSignIn } from '../../account';
import { returnToShop } from '../navigation';
import { useCurrentProducts } from '../queries';
import { CartItemCard } from './cart-item-card';
import { CartTotals } from './cart-totals';
import { PendingOrderScreen } from './pending-order-screen';
import { useCart } from './use-cart';

export function CartScreen(): ReactNode {
  const { t, language } = useLocalization();
  const requireSignIn = useRequireSignIn();
  const cart = useCart();
  const currentProducts = useCurrentProducts(cart.items.map((item) => item.productId));
  const [removedItem, setRemovedItem] = useState<CartItem | null>(null);

  if (cart.pendingCheckout) return <PendingOrderScreen checkout={cart.pendingCheckout} />;

  // An item that the server has not described yet is checked when the order is placed.
  const rows = cart.items.map((item) => {
    const product = currentProducts?.get(item.productId);
    return {
      item,
      problem: product === undefined ? null : findCartProblem(item, product),
      quantityLimit: product ? getQuantityLimit(product) : MAX_QUANTITY,
    };
  });
  const hasProblems = rows.some((row) => row.problem !== null);
  const isEmpty = rows.length === 0;
  const canUndo =
    removedItem !== null && !cart.items.some((item) => item.productId === removedItem.productId);

  const changeItem = (item: CartItem, changes: Partial<CartItem>): void => {
    setRemovedItem(changes.quantity === 0 ? item : null);
    cart.updateItem(item.productId, changes);
  };

  return (
    <Screen
      title={t('shop.cart.title')}
      subtitle={isEmpty ? undefined : t('shop.itemCount', { count: countUnits(cart.items) })}
      footer={
        !isEmpty && (
          <Button
            label={t('shop.cart.checkout')}
            isDisabled={hasProblems}
            onPress={() => requireSignIn(() => router.push('/checkout'))}
          />
        )
      }
    >
      {hasProblems && (
        <Banner title={t('shop.cart.changedTitle')} message={t('shop.cart.changedMessage')} />
      )}
      {rows.map((row) => (
        <CartItemCard
          key={row.item.productId}
          {...row}
          onChange={(changes) => changeItem(row.item, changes)}
        />
      ))}
      {canUndo && (
        <Banner
          tone="primary"
          message={t('shop.cart.removed', { name: getProductName(removedItem, language) })}
          actions={[
            {
              label: t('shop.cart.undo'),
              onPress: () => cart.replaceItems([...cart.items, removedItem]),
            },
          ]}
        />
      )}
      {isEmpty && (
        <StateView
          icon={HandbagIcon}
          title={t('shop.cart.emptyTitle')}
          message={t('shop.cart.emptyMessage')}
          action={{ label: t('shop.browse'), onPress: returnToShop }}
        />
      )}
      <CartTotals items={cart.items} />
    </Screen>
  );
}
