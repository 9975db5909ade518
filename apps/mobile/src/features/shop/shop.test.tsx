import { router } from 'expo-router';
import {
  act,
  advanceTime,
  fireEvent,
  layOutList,
  pressControl,
  renderApp,
  screen,
} from '../../../test/render-app';
import { createSessionSeed } from '../../../test/session';
import { addProduct } from '../../domain/shop';
import { cartValue, pendingCheckoutValue, recipientValue } from '../../store';

const PRODUCT = {
  id: 'oud',
  category: 'attar',
  name: 'Oud attar',
  description: '',
  translations: {},
  price: '1250.00',
  currency: 'BDT',
  images: [],
  stock: 40,
};
const SETTINGS = {
  currency: 'BDT',
  deliveryFee: '0.00',
  deliveryArea: '',
  deliveryAreaTranslations: {},
};
const RECIPIENT = { name: 'Test Shopper', phone: '01700000000', address: 'House 1, Road 2, Dhaka' };
const ORDER = {
  ...RECIPIENT,
  id: 'order-1',
  number: 1001,
  status: 'placed',
  history: [{ status: 'placed', occurredAt: '2027-01-10T08:00:00Z' }],
  trackingNumber: '',
  items: [],
  currency: 'BDT',
  subtotal: '1.00',
  deliveryFee: '0.00',
  total: '1.00',
  createdAt: '2027-01-10T08:00:00Z',
};

/** Returns a route that answers its first request with `body`, and is offline afterwards. */
function respondOnce(body) {
  return jest
    .fn(() => Promise.reject(new TypeError('Network request failed')))
    .mockImplementationOnce(() => Response.json(body));
}

function createConflict(code) {
  return Response.json({ error: code, code }, { status: 409 });
}

/** Starts signed in, with one unit of PRODUCT in the cart. `routes` answer by method and path. */
function renderShop(path, routes = {}, seedMore) {
  const allRoutes = {
    'GET /shop/settings': () => Response.json(SETTINGS),
    'GET /products': () => Response.json({ items: [PRODUCT] }),
    ...routes,
  };
  return renderApp(path, {
    seed(store, environment) {
      createSessionSeed()(store, environment);
      store.updateValue(cartValue, { items: addProduct([], PRODUCT).items });
      store.setValue(recipientValue, RECIPIENT);
      seedMore?.(store);
    },
    async fetch(request) {
      const respond = allRoutes[`${request.method} ${new URL(request.url).pathname}`];
      if (!respond) throw new TypeError('Network request failed');
      return respond();
    },
  });
}

test('a removed item can be restored', async () => {
  const app = await renderShop('/cart');
  await layOutList('item-list');
  await pressControl('Remove Oud attar');
  expect(screen.getByText('Your cart is empty')).toBeOnTheScreen();

  await pressControl('Undo');

  expect((await app.reopenStore()).getValue(cartValue).items).toMatchObject([{ productId: 'oud' }]);
});

test('a changed price blocks the checkout until it is accepted', async () => {
  await renderShop('/cart', {
    'GET /products': () => Response.json({ items: [{ ...PRODUCT, price: '1400.00' }] }),
  });
  await layOutList('item-list');
  await screen.findByText('The price is now ৳ 1,400');
  expect(screen.getByRole('button', { name: 'Checkout' })).toBeDisabled();

  await pressControl('Accept the new price');

  expect(screen.getByRole('button', { name: 'Checkout' })).toBeEnabled();
});

test('the cart shows its subtotal offline', async () => {
  await renderShop('/cart', { 'GET /shop/settings': null, 'GET /products': null });
  await layOutList('item-list');

  expect(await screen.findByText('Subtotal')).toBeOnTheScreen();
  expect(screen.queryByText('No longer sold')).toBeNull();
});

test('an invalid phone number shows its error and sends no order', async () => {
  const postOrder = jest.fn();
  await renderShop('/checkout', { 'POST /orders': postOrder });
  fireEvent.changeText(await screen.findByLabelText('Phone number'), '12');

  await pressControl(/^Place order/);

  expect(await screen.findByText('Enter a phone number of 7 to 15 digits.')).toBeOnTheScreen();
  expect(postOrder).not.toHaveBeenCalled();
});

test('a half-typed address is stored for the next start', async () => {
  const app = await renderShop('/checkout');

  fireEvent.changeText(await screen.findByLabelText('Address'), 'Flat 3');
  await advanceTime(1000);

  expect((await app.reopenStore()).getValue(recipientValue)).toEqual({
    ...RECIPIENT,
    address: 'Flat 3',
  });
});

test('a first checkout starts with the name of the account', async () => {
  await renderShop('/checkout', {}, (store) => store.reset(recipientValue));

  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Test Member');
});

test.each(['/shop', '/orders'])('%s leads to an order whose result is unknown', async (path) => {
  const checkout = { recipient: RECIPIENT, currency: 'BDT', deliveryFee: '0.00' };
  await renderShop(path, { 'GET /products': null }, (store) =>
    store.setValue(pendingCheckoutValue, checkout),
  );

  await pressControl('View cart');

  expect(screen.getByRole('button', { name: 'Finish my order' })).toBeOnTheScreen();
});

test('a changed delivery fee is explained and enters the total', async () => {
  let deliveryFee = '0.00';
  await renderShop('/checkout', {
    'GET /shop/settings': () => Response.json({ ...SETTINGS, deliveryFee }),
    'POST /orders'() {
      deliveryFee = '60.00';
      return createConflict('delivery_fee_changed');
    },
  });

  await pressControl(/^Place order/);

  expect(await screen.findByText(/^The delivery fee changed/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^Place order.*1,310$/ })).toBeOnTheScreen();
});

test('a cancellation after the confirmation shows the confirmed order', async () => {
  const order = { ...ORDER };
  const app = await renderShop('/orders/order-1', {
    'GET /orders/order-1': () => Response.json(order),
    'POST /orders/order-1/cancel'() {
      order.status = 'confirmed';
      return createConflict('invalid_transition');
    },
  });

  await pressControl('Cancel order');
  await advanceTime(100);

  expect(app.getEvents('toast')).toEqual([expect.stringContaining('can’t be cancelled here')]);
  expect(screen.queryByRole('button', { name: 'Cancel order' })).toBeNull();
});

test('My Orders lists a new order although its reload fails', async () => {
  await renderShop('/orders', {
    'GET /orders/mine': respondOnce({ items: [] }),
    'POST /orders': () => Response.json(ORDER),
  });
  await screen.findByText('No orders yet');
  act(() => router.push('/checkout'));

  await pressControl(/^Place order/);
  await pressControl('My Orders');
  await layOutList('order-list');

  expect(screen.getByRole('button', { name: /^Order #1001, Placed/ })).toBeOnTheScreen();
});

test('My Orders shows a cancellation although its reload fails', async () => {
  await renderShop('/orders', {
    'GET /orders/mine': respondOnce({ items: [ORDER] }),
    'POST /orders/order-1/cancel': () => Response.json({ ...ORDER, status: 'cancelled' }),
  });
  await layOutList('order-list');
  await pressControl(/^Order #1001, Placed/);

  await pressControl('Cancel order');
  await pressControl('Back');

  expect(await screen.findByRole('button', { name: /^Order #1001, Cancelled/ })).toBeOnTheScreen();
});

test.each([
  ['shipped', 2],
  ['delivered', 1],
])('in 45 s, My Orders with a %s order makes %i requests', async (status, expectedCount) => {
  const listOrders = jest.fn(() => Response.json({ items: [{ ...ORDER, status }] }));
  await renderShop('/orders', { 'GET /orders/mine': listOrders });

  await advanceTime(45_000);

  expect(listOrders).toHaveBeenCalledTimes(expectedCount);
});

test('a screen reader hears that a step is still to come', async () => {
  await renderShop('/orders/order-1', { 'GET /orders/order-1': () => Response.json(ORDER) });

  expect(await screen.findByLabelText('Delivered: not yet')).toBeOnTheScreen();
});
