import * as Iap from 'expo-iap';
import { createBillingClient } from './billing-client';

const SKU = 'premium.monthly';
const BASE_PLAN = { offerTokenAndroid: 'base', pricingPhasesAndroid: { pricingPhaseList: [{}] } };

const mockListeners = new Set<{ eventName: string; listener(payload: unknown): void }>();
const mockNativeModule = {
  initConnection: async () => true,
  fetchProducts: async () => [
    { id: SKU, platform: 'android', type: 'subs', subscriptionOffers: [BASE_PLAN] },
  ],
  requestPurchase: jest.fn(),
  addListener(eventName, listener) {
    const entry = { eventName, listener };
    mockListeners.add(entry);
    return { remove: () => mockListeners.delete(entry) };
  },
};

// Only the native module is replaced, so that expo-iap's own JavaScript runs.
jest.mock('expo-modules-core', () => {
  const actual = jest.requireActual('expo-modules-core');
  return {
    ...actual,
    requireNativeModule: (name) =>
      name === 'ExpoIap' ? mockNativeModule : actual.requireNativeModule(name),
  };
});

/** Makes the native call resolve without a purchase, and emits `eventName` afterwards. */
function emitAfterRequest(eventName, payload) {
  mockNativeModule.requestPurchase.mockImplementation(async () => {
    setTimeout(() => {
      for (const entry of mockListeners) if (entry.eventName === eventName) entry.listener(payload);
    });
    return [];
  });
}

const requestPurchase = (sku = SKU) => createBillingClient('android').requestPurchase(sku);

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'deferred'],
  ['already-owned', 'submitted'],
])('the error event %s gives the result %s', async (code, expectedResult) => {
  emitAfterRequest(Iap.OpenIapEvent.PurchaseError, { code });

  expect(await requestPurchase()).toBe(expectedResult);
});

test('rejects after any other error event', async () => {
  emitAfterRequest(Iap.OpenIapEvent.PurchaseError, { code: 'network-error' });

  await expect(requestPurchase()).rejects.toThrow('failed with code network-error');
});

test('a native rejection with user-cancelled gives the result cancelled', async () => {
  mockNativeModule.requestPurchase.mockRejectedValue({ code: 'user-cancelled' });

  expect(await requestPurchase()).toBe('cancelled');
});

test('a purchase that is returned without an event gives the result submitted', async () => {
  mockNativeModule.requestPurchase.mockResolvedValue([{ productId: SKU }]);

  expect(await requestPurchase()).toBe('submitted');
});

test('requests the offer token of the base plan', async () => {
  emitAfterRequest(Iap.OpenIapEvent.PurchaseUpdated, { productId: SKU });

  await requestPurchase();

  expect(mockNativeModule.requestPurchase).toHaveBeenLastCalledWith(
    expect.objectContaining({ subscriptionOffers: [{ sku: SKU, offerToken: 'base' }] }),
  );
});

test('removes its listeners when the purchase ends', async () => {
  emitAfterRequest(Iap.OpenIapEvent.PurchaseUpdated, { productId: SKU });

  await requestPurchase();

  expect(mockListeners.size).toBe(0);
});

test('rejects a sku that the store does not sell', async () => {
  await expect(requestPurchase('unknown')).rejects.toThrow('no subscription with sku unknown');
});
