import { router } from 'expo-router';
import { HandbagIcon } from 'phosphor-react-native/src/icons/Handbag';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import {
  type CartItem,
  countUnits,
  createCartLine,
  getProductName,
  getQuantity,
} from '../../../domain/shop';
import { useLocalization } from '../../../i18n';
import { Banner, Button, ItemList, Screen, SPACING, StateView } from '../../../ui';
import { useRequireSignIn } from '../../account';
import { returnToShop } from '../navigation';
import { useCurrentProducts } from '../queries';
import { CartItemCard } from './cart-item-card';
import { CartTotals } from './cart-totals';
import { PendingOrderScreen } from './pending-order-screen';
import { useCart } from './use-cart';

const ESTIMATED_ROW_HEIGHT = 126;

export function CartScreen(): ReactNode {
  const { t, language } = useLocalization();
  const requireSignIn = useRequireSignIn();
  const cart = useCart();
  const currentProducts = useCurrentProducts(cart.items.map((item) => item.productId));
  const [removedItem, setRemovedItem] = useState<CartItem | null>(null);

  if (cart.pendingCheckout) return <PendingOrderScreen checkout={cart.pendingCheckout} />;

  const lines = cart.items.map((item) =>
    createCartLine(item, currentProducts?.get(item.productId)),
  );
  const hasProblems = lines.some((line) => line.problem !== null);

  const changeItem = (item: CartItem, changes: Partial<CartItem>): void => {
    setRemovedItem(changes.quantity === 0 ? item : null);
    cart.updateItem(item.productId, changes);
  };

  const undoBanner = removedItem && getQuantity(cart.items, removedItem.productId) === 0 && (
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
  );

  const changeBanner = (
    <View style={{ paddingBottom: SPACING.md }}>
      <Banner title={t('shop.cart.changedTitle')} message={t('shop.cart.changedMessage')} />
    </View>
  );

  if (lines.length === 0) {
    return (
      <Screen title={t('shop.cart.title')} footer={undoBanner}>
        <StateView
          icon={HandbagIcon}
          title={t('shop.cart.emptyTitle')}
          message={t('shop.cart.emptyMessage')}
          action={{ label: t('shop.browse'), onPress: returnToShop }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('shop.cart.title')}
      subtitle={t('shop.itemCount', { count: countUnits(cart.items) })}
      isScrollable={false}
      footer={
        <>
          {undoBanner}
          <Button
            label={t('shop.cart.checkout')}
            isDisabled={hasProblems}
            onPress={() => requireSignIn(() => router.push('/checkout'))}
          />
        </>
      }
    >
      <ItemList
        items={lines}
        estimatedItemHeight={ESTIMATED_ROW_HEIGHT}
        renderItem={(line) => (
          <CartItemCard {...line} onChange={(changes) => changeItem(line.item, changes)} />
        )}
        header={hasProblems ? changeBanner : undefined}
        footer={<CartTotals items={cart.items} />}
      />
    </Screen>
  );
}
