import { advanceTime, fireEvent, pressControl, renderApp, screen } from '../../../test/render-app';
import { createSessionSeed } from '../../../test/session';
import { addProduct } from '../../domain/shop';
import { cartValue, recipientValue } from '../../store';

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

function createConflict(code) {
  return Response.json({ error: code, code }, { status: 409 });
}

/** Starts signed in, with one unit of PRODUCT in the cart. `routes` answer by method and path. */
function renderShop(path, routes = {}) {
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
  await pressControl('Remove Oud attar');
  expect(screen.getByText('Your cart is empty')).toBeOnTheScreen();

  await pressControl('Undo');

  expect((await app.reopenStore()).getValue(cartValue).items).toMatchObject([{ productId: 'oud' }]);
});

test('a changed price blocks the checkout until it is accepted', async () => {
  await renderShop('/cart', {
    'GET /products': () => Response.json({ items: [{ ...PRODUCT, price: '1400.00' }] }),
  });
  await screen.findByText('The price is now ৳ 1,400');
  expect(screen.getByRole('button', { name: 'Checkout' })).toBeDisabled();

  await pressControl('Accept the new price');

  expect(screen.getByRole('button', { name: 'Checkout' })).toBeEnabled();
});

test('the cart shows its subtotal offline', async () => {
  await renderShop('/cart', { 'GET /shop/settings': null, 'GET /products': null });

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

test('a cancellation that loses to the confirmation shows the confirmed order', async () => {
  const createdAt = '2027-01-10T08:00:00Z';
  const order = {
    ...RECIPIENT,
    id: 'order-1',
    number: 1001,
    status: 'placed',
    history: [{ status: 'placed', occurredAt: createdAt }],
    trackingNumber: '',
    items: [],
    currency: 'BDT',
    subtotal: '1.00',
    deliveryFee: '0.00',
    total: '1.00',
    createdAt,
  };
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
