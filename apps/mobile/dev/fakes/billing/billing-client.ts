import { DAY_MS } from '../../../src/domain/time';
import type { BillingClient, StorePurchase } from '../../../src/services/billing';
import type { CoreServices } from '../../../src/services/core';
import type { FakeEnvironment } from '../environment';

const PRODUCTS = [
  { id: 'premium.monthly', displayPrice: '$1.99', price: 1.99, dayCount: 30 },
  { id: 'premium.yearly', displayPrice: '$14.99', price: 14.99, dayCount: 365 },
];

interface FakePurchase {
  id: string;
  productId: string;
  expiresAt: string;
  state: StorePurchase['state'];
}

type PurchaseAnswer = 'paid' | 'pending' | 'deferred' | 'cancelled' | 'failed';

/**
 * A store that charges nothing, and whose receipts only the development server accepts. Its
 * purchases are the option `storePurchases`, so they outlive the app's data as a store account does.
 * Other options: `isStoreAvailable` and `purchaseAnswer`. Event: `openSubscriptionSettings`.
 */
export function createFakeBillingClient(
  { getOption, setOption, recordEvent }: FakeEnvironment,
  { clock, device }: CoreServices,
): BillingClient {
  const listeners = new Set<() => void>();
  const readPurchases = (): FakePurchase[] => getOption('storePurchases', []);

  function requireStore(): void {
    if (!getOption('isStoreAvailable', true)) throw new Error('simulated store outage');
  }

  function savePurchase(purchase: FakePurchase): void {
    const otherPurchases = readPurchases().filter(({ id }) => id !== purchase.id);
    setOption('storePurchases', [...otherPurchases, purchase]);
  }

  function convertPurchase({ state, ...receipt }: FakePurchase): StorePurchase {
    return {
      receipt: JSON.stringify(receipt),
      state,
      finish: async () => savePurchase({ ...receipt, state: 'finished' }),
    };
  }

  return {
    storeName: device.platform === 'ios' ? 'apple' : 'google',
    async listProducts(productIds) {
      requireStore();
      return PRODUCTS.filter(({ id }) => productIds.includes(id));
    },
    async requestPurchase(productId) {
      requireStore();
      const answer = getOption<PurchaseAnswer>('purchaseAnswer', 'paid');
      const product = PRODUCTS.find(({ id }) => id === productId);
      if (answer === 'failed' || !product) throw new Error(`purchase of ${productId} failed`);
      if (answer === 'cancelled' || answer === 'deferred') return answer;
      savePurchase({
        id: device.createId(),
        productId,
        expiresAt: new Date(clock.getNow().getTime() + product.dayCount * DAY_MS).toISOString(),
        state: answer === 'paid' ? 'unfinished' : 'pending',
      });
      listeners.forEach((listener) => listener());
      return 'submitted';
    },
    async listPurchases() {
      requireStore();
      return readPurchases()
        .filter(
          ({ state, expiresAt }) => state !== 'finished' || clock.getNow() < new Date(expiresAt),
        )
        .map(convertPurchase);
    },
    async reloadPurchases() {
      requireStore();
      return 'reloaded';
    },
    addPurchaseListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openSubscriptionSettings: async (productId) =>
      recordEvent('openSubscriptionSettings', productId),
  };
}
