import { router } from 'expo-router';
import {
  addProduct,
  type CartItem,
  type Checkout,
  getQuantityLimit,
  type Product,
  updateItem,
} from '../../../domain/shop';
import { useLocalization } from '../../../i18n';
import { useServices } from '../../../services';
import { cartValue, pendingCheckoutValue, useStore, useValue } from '../../../store';

interface Cart {
  items: CartItem[];
  pendingCheckout: Checkout | null;
  addProduct(product: Product): void;
  updateItem(productId: string, changes: Partial<CartItem>): void;
  replaceItems(items: CartItem[]): void;
}

/** While an order is pending, a change is refused and leads to the cart, where it is resolved. */
export function useCart(): Cart {
  const { t } = useLocalization();
  const { toaster, haptics } = useServices();
  const store = useStore();
  const { items } = useValue(cartValue);
  const pendingCheckout = useValue(pendingCheckoutValue);

  const replaceItems = (nextItems: CartItem[]): void => {
    if (pendingCheckout) {
      toaster.showError(t('shop.pending.locked'));
      router.navigate('/cart');
      return;
    }
    haptics.playSelection();
    store.setValue(cartValue, { items: nextItems, idempotencyKey: null });
  };

  return {
    items,
    pendingCheckout,
    replaceItems,
    updateItem: (productId, changes) => replaceItems(updateItem(items, productId, changes)),
    addProduct(product) {
      const result = addProduct(items, product);
      if ('items' in result) replaceItems(result.items);
      else if (result.refusal === 'cartFull') toaster.showError(t('shop.cart.full'));
      else toaster.showError(t('shop.cart.limit', { limit: getQuantityLimit(product) }));
    },
  };
}
