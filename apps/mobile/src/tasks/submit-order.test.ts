import { createApiClient } from '@islamic-all-one/api-client';
import { createMemoryEnvironment } from '../../test/memory-environment';
import { openEnvironmentStore } from '../../test/scenario';
import { cartValue, pendingCheckoutValue, recipientValue } from '../store';
import { submitOrder } from './submit-order';

const ITEM = {
  productId: 'oud',
  quantity: 2,
  unitPrice: '1250.00',
  currency: 'BDT',
  name: 'Oud attar',
  translations: {},
};
const RECIPIENT = { name: 'Test Shopper', phone: '01700000000', address: 'House 1, Road 2, Dhaka' };
const CHECKOUT = { recipient: RECIPIENT, currency: 'BDT', deliveryFee: '0.00' };

const respondWithOrder = () => Response.json({ id: 'order-1' }, { status: 201 });
const respondWithError = (status, code) => () => Response.json({ error: code, code }, { status });
const dropConnection = () => Promise.reject(new TypeError('Network request failed'));

/** `responders` answer the requests in turn. */
async function createContext(...responders) {
  const environment = createMemoryEnvironment();
  const requests = [];
  let idCount = 0;
  const services = {
    device: { createId: () => `key-${++idCount}` },
    api: createApiClient({
      baseUrl: 'http://api.test',
      async fetch(request) {
        requests.push({ key: request.headers.get('Idempotency-Key'), body: await request.json() });
        return responders[requests.length - 1]();
      },
    }),
  };
  const store = await openEnvironmentStore(environment);
  store.updateValue(cartValue, { items: [ITEM] });
  return { services, store, requests, reopenStore: () => openEnvironmentStore(environment) };
}

test('a placed order empties the cart and remembers the recipient', async () => {
  const context = await createContext(respondWithOrder);

  expect(await submitOrder(context, CHECKOUT)).toEqual({
    kind: 'placed',
    order: { id: 'order-1' },
  });

  expect(context.store.getValue(cartValue)).toEqual({ items: [], idempotencyKey: null });
  expect(context.store.getValue(pendingCheckoutValue)).toBeNull();
  expect(context.store.getValue(recipientValue)).toEqual(RECIPIENT);
});

test('a retry after a restart repeats the key and the body', async () => {
  const context = await createContext(dropConnection, respondWithOrder);
  await submitOrder(context, CHECKOUT);

  await submitOrder(
    { ...context, store: await context.reopenStore() },
    { ...CHECKOUT, deliveryFee: '60.00' },
  );

  expect(context.requests).toHaveLength(2);
  expect(context.requests[1]).toEqual(context.requests[0]);
});

test.each([
  ['no response', [dropConnection], 'unknown'],
  ['a 503', [respondWithError(503, 'timeout')], 'unknown'],
  ['a 409', [respondWithError(409, 'cart_outdated')], 'refused'],
  ['a 429', [respondWithError(429, 'rate_limited')], 'refused'],
  ['no response, then a 429', [dropConnection, respondWithError(429, 'rate_limited')], 'unknown'],
  ['no response, then a 409', [dropConnection, respondWithError(409, 'cart_outdated')], 'refused'],
])(
  '%s keeps the cart, and the checkout only if its result is unknown',
  async (_, responders, expectedKind) => {
    const context = await createContext(...responders);

    let result;
    while (context.requests.length < responders.length)
      result = await submitOrder(context, CHECKOUT);

    expect(result.kind).toBe(expectedKind);
    expect(context.store.getValue(cartValue).items).toEqual([ITEM]);
    expect(context.store.getValue(pendingCheckoutValue)).toEqual(
      expectedKind === 'unknown' ? CHECKOUT : null,
    );
  },
);

test('a cart whose key has an order already is emptied', async () => {
  const context = await createContext(respondWithError(409, 'idempotency_key_reused'));

  expect(await submitOrder(context, CHECKOUT)).toEqual({ kind: 'alreadyPlaced' });

  expect(context.store.getValue(cartValue).items).toEqual([]);
});

test('sends nothing if the key cannot be saved', async () => {
  const context = await createContext(respondWithOrder);
  const store = { ...context.store, writer: { flush: async () => false } };

  expect(await submitOrder({ ...context, store }, CHECKOUT)).toEqual({ kind: 'notSaved' });

  expect(context.requests).toEqual([]);
});
