import { randomUUID } from 'node:crypto';
import { addProduct, updateItem } from '../../apps/mobile/src/domain/shop';
import { cartValue } from '../../apps/mobile/src/store';

export const RECIPIENT = {
  name: 'Test Shopper',
  phone: '01000000000',
  address: 'House 1, Road 2, Dhaka',
};

/** Creates a product that no other test uses. */
export function createProduct(operator, changes = {}) {
  const sku = randomUUID().slice(0, 8);
  return operator.call('POST', '/admin/products', {
    sku,
    category: 'attar',
    name: `Test attar ${sku}`,
    description: '',
    translations: {},
    price: '250.50',
    stock: 10,
    images: [],
    ...changes,
  });
}

export function placeOrder(member, products, quantity = 1) {
  const items = products.map(({ id, price }) => ({ productId: id, quantity, unitPrice: price }));
  const body = { ...RECIPIENT, items, currency: 'BDT', deliveryFee: '0' };
  return member.call('POST', '/orders', body, { 'Idempotency-Key': randomUUID() });
}

export function fillCart(store, products, quantity = 1) {
  const items = products.flatMap((product) =>
    updateItem(addProduct([], product).items, product.id, { quantity }),
  );
  store.updateValue(cartValue, { items });
}
