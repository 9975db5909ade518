import Constants from 'expo-constants';
import * as Iap from 'expo-iap';
import type { Device } from '../../services';
import type { BillingClient, PurchaseRequestResult } from '../../services/billing';
import { convertProduct, findBasePlanOffer, getPurchaseState } from './conversions';

/** The purchase errors that are not failures. */
const RESULT_BY_ERROR_CODE: Partial<Record<Iap.ErrorCode, PurchaseRequestResult>> = {
  [Iap.ErrorCode.UserCancelled]: 'cancelled',
  [Iap.ErrorCode.DeferredPayment]: 'deferred',
  [Iap.ErrorCode.Pending]: 'deferred',
  [Iap.ErrorCode.AlreadyOwned]: 'submitted',
};

/** Precedes each call, because Google Play can disconnect at any time. */
async function connectToStore(): Promise<void> {
  if (!(await Iap.initConnection())) throw new Error('initConnection returned false');
}

async function fetchSubscriptions(skus: string[]): Promise<Iap.ProductSubscription[]> {
  await connectToStore();
  const products = (await Iap.fetchProducts({ skus, type: 'subs' })) ?? [];
  return products.filter((product) => product.type === 'subs');
}

/** expo-iap reports the outcome through its listeners: its promise can resolve before a refusal. */
async function runPurchaseFlow(sku: string, offerToken?: string | null): Promise<void> {
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
  const subscriptions: { remove(): void }[] = [];
  try {
    await new Promise<void>((resolve, reject) => {
      subscriptions.push(
        Iap.purchaseUpdatedListener(({ productId }) => {
          if (productId === sku) resolve();
        }),
        Iap.purchaseErrorListener(reject),
      );
      Iap.requestPurchase({
        type: 'subs',
        request: { apple: { sku }, google: { skus: [sku], subscriptionOffers } },
      }).then((purchases) => {
        // iOS emits no event for a transaction that it has emitted before.
        if ([purchases ?? []].flat().length > 0) resolve();
      }, reject);
    });
  } finally {
    for (const subscription of subscriptions) subscription.remove();
  }
}

async function requestPurchase(sku: string): Promise<PurchaseRequestResult> {
  const [product] = await fetchSubscriptions([sku]);
  if (!product) throw new Error(`the store has no subscription with sku ${sku}`);
  try {
    await runPurchaseFlow(sku, findBasePlanOffer(product)?.offerTokenAndroid);
    return 'submitted';
  } catch (error) {
    const { code = Iap.ErrorCode.Unknown } = error as Iap.PurchaseError;
    const result = RESULT_BY_ERROR_CODE[code];
    if (!result) throw new Error(`purchase of ${sku} failed with code ${code}`, { cause: error });
    return result;
  }
}

export function createBillingClient(platform: Device['platform']): BillingClient {
  return {
    storeName: platform === 'ios' ? 'apple' : 'google',
    async listProducts(productIds) {
      const products = await fetchSubscriptions(productIds);
      return products.flatMap((product) => convertProduct(product) ?? []);
    },
    requestPurchase,
    async listPurchases() {
      await connectToStore();
      const unfinished = platform === 'ios' ? await Iap.getPendingTransactionsIOS() : [];
      const unfinishedIds = unfinished.map(({ id }) => id);
      const active = await Iap.getAvailablePurchases();
      return [...unfinished, ...active.filter(({ id }) => !unfinishedIds.includes(id))].map(
        (purchase) => ({
          receipt: purchase.purchaseToken ?? '',
          state: getPurchaseState(purchase, unfinishedIds),
          finish: () => Iap.finishTransaction({ purchase, isConsumable: false }),
        }),
      );
    },
    async reloadPurchases() {
      await connectToStore();
      try {
        await Iap.restorePurchases();
        return 'reloaded';
      } catch (error) {
        if (!Iap.isUserCancelledError(error)) throw error;
        return 'cancelled';
      }
    },
    addPurchaseListener(listener) {
      const subscription = Iap.purchaseUpdatedListener(() => listener());
      return () => subscription.remove();
    },
    async openSubscriptionSettings(productId) {
      await connectToStore();
      await Iap.deepLinkToSubscriptions({
        skuAndroid: productId,
        packageNameAndroid: Constants.expoConfig?.android?.package,
      });
    },
  };
}
