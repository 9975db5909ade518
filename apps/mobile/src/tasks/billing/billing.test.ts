import { createApiFakes } from '../../../dev/fakes/api';
import { createBillingFakes } from '../../../dev/fakes/billing';
import { createBillingServer } from '../../../test/billing-server';
import { createMemoryEnvironment } from '../../../test/memory-environment';
import { openEnvironmentStore } from '../../../test/scenario';
import { entitlementValue } from '../../store';
import {
  ENTITLEMENT_TOKEN_KEY,
  getAccessToken,
  getActiveEntitlement,
  syncEntitlement,
} from './entitlement';
import { buyPremium, restorePremium } from './purchase';

const MONTHLY = 'premium.monthly';
const TOKEN = 'token-new';
const ENTITLEMENT = { premium: true, productId: MONTHLY, expiresAt: '2027-02-09T12:00:00.000Z' };
const EARLIER_PURCHASE = { id: 'earlier', productId: MONTHLY, expiresAt: ENTITLEMENT.expiresAt };

async function createContext(options = {}) {
  const server = createBillingServer();
  const environment = { ...createMemoryEnvironment(options), fetch: server.fetch };
  const secrets = new Map();
  const clock = { now: new Date('2027-01-10T12:00:00Z'), getNow: () => clock.now };
  const core = {
    clock,
    device: { platform: 'android', createId: () => 'new' },
    errorReporter: { reportError: jest.fn() },
    secureStorage: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => void secrets.set(key, value),
      deleteItem: async (key) => void secrets.delete(key),
    },
  };
  const services = {
    ...core,
    ...createApiFakes(environment, core),
    ...createBillingFakes(environment, core),
  };
  const listPurchaseStates = () =>
    environment.getOption('storePurchases', []).map(({ state }) => state);
  const store = await openEnvironmentStore(environment);
  return { services, store, server, environment, listPurchaseStates };
}

async function createSubscribedContext() {
  const context = await createContext();
  await buyPremium(context, MONTHLY);
  return context;
}

test('a verified purchase unlocks premium and is finished', async () => {
  const context = await createContext();

  expect(await buyPremium(context, MONTHLY)).toBe('unlocked');
  expect(getActiveEntitlement(context)).toEqual(ENTITLEMENT);
  expect(context.listPurchaseStates()).toEqual(['finished']);
});

test('the access token is saved in secure storage, and not in the store', async () => {
  const context = await createSubscribedContext();
  await context.store.writer.flush();

  expect(await getAccessToken(context)).toBe(TOKEN);
  expect([...context.environment.items.values()].join()).not.toContain(TOKEN);
});

test.each([
  ['invalid_receipt', 'rejected'],
  ['store_unavailable', 'unverified'],
  ['purchase_pending', 'pending'],
])('a receipt answered with %s is %s, and stays unfinished', async (errorCode, expectedOutcome) => {
  const context = await createContext();
  context.server.errorCode = errorCode;

  expect(await buyPremium(context, MONTHLY)).toBe(expectedOutcome);
  expect(context.listPurchaseStates()).toEqual(['unfinished']);
});

test.each(['pending', 'deferred', 'cancelled'])(
  'a %s purchase is not sent to the server',
  async (purchaseAnswer) => {
    const context = await createContext({ purchaseAnswer });

    expect(await buyPremium(context, MONTHLY)).toBe(purchaseAnswer);
    expect(context.server.requestedPaths).toEqual([]);
  },
);

test('the next sync completes a purchase that was made while the server was unreachable', async () => {
  const context = await createContext();
  context.server.isOffline = true;
  await buyPremium(context, MONTHLY);

  context.server.isOffline = false;
  await syncEntitlement(context);

  expect(getActiveEntitlement(context)).toEqual(ENTITLEMENT);
  expect(context.listPurchaseStates()).toEqual(['finished']);
});

test('a store failure after the payment leaves the purchase unverified, not failed', async () => {
  const context = await createContext();
  context.services.billingClient.listPurchases = () => Promise.reject(new Error('disconnected'));

  expect(await buyPremium(context, MONTHLY)).toBe('unverified');
});

test('restoring unlocks the subscription of the store account', async () => {
  const storePurchases = [{ ...EARLIER_PURCHASE, state: 'finished' }];

  expect(await restorePremium(await createContext({ storePurchases }))).toBe('unlocked');
});

test('restoring without a subscription sends nothing to the server', async () => {
  const context = await createContext();

  expect(await restorePremium(context)).toBe('none');
  expect(context.server.requestedPaths).toEqual([]);
});

test.each([
  ['2027-02-09T11:59:59Z', ENTITLEMENT],
  ['2027-02-09T12:00:00Z', null],
])('offline at %s, the active entitlement is %j', async (now, expectedEntitlement) => {
  const context = await createSubscribedContext();
  context.server.isOffline = true;
  context.services.clock.now = new Date(now);

  await syncEntitlement(context);

  expect(getActiveEntitlement(context)).toEqual(expectedEntitlement);
});

test.each([
  ['renewal', { ...ENTITLEMENT, expiresAt: '2027-03-09T12:00:00.000Z' }],
  ['refund', { ...ENTITLEMENT, premium: false }],
])('a sync stores a %s that the server knows of', async (_change, entitlement) => {
  const context = await createSubscribedContext();
  context.server.entitlementByToken.set(TOKEN, entitlement);

  await syncEntitlement(context);

  expect(context.store.getValue(entitlementValue)).toEqual(entitlement);
});

test('a sync does not send the receipt of an active subscription again', async () => {
  const context = await createSubscribedContext();

  await syncEntitlement(context);

  expect(context.server.requestedPaths).toEqual(['/billing/receipts', '/billing/entitlement']);
});

test('a sync replaces an access token that the server no longer accepts', async () => {
  const context = await createSubscribedContext();
  await context.services.secureStorage.setItem(ENTITLEMENT_TOKEN_KEY, 'outdated');

  await syncEntitlement(context);

  expect(await getAccessToken(context)).toBe(TOKEN);
});

test('the receipt of an ended subscription does not replace an active one', async () => {
  const context = await createSubscribedContext();
  context.environment.setOption('storePurchases', [{ ...EARLIER_PURCHASE, state: 'unfinished' }]);
  context.server.entitlementByToken.set('token-earlier', { ...ENTITLEMENT, premium: false });

  await syncEntitlement(context);

  expect(getActiveEntitlement(context)).toEqual(ENTITLEMENT);
});

test('concurrent syncs send an unfinished receipt once', async () => {
  const storePurchases = [{ ...EARLIER_PURCHASE, state: 'unfinished' }];
  const context = await createContext({ storePurchases });

  await Promise.all([syncEntitlement(context), syncEntitlement(context)]);

  expect(context.server.requestedPaths).toEqual(['/billing/receipts', '/billing/entitlement']);
});

test('a sync runs after one that failed', async () => {
  const storePurchases = [{ ...EARLIER_PURCHASE, state: 'unfinished' }];
  const context = await createContext({ storePurchases, isStoreAvailable: false });
  await expect(syncEntitlement(context)).rejects.toThrow('store outage');
  context.environment.setOption('isStoreAvailable', true);

  await syncEntitlement(context);

  expect(getActiveEntitlement(context)).toEqual(ENTITLEMENT);
});
