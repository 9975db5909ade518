import type { StoreProduct } from '../domain/entitlement';
import type { Unsubscribe } from './core';

export interface StorePurchase {
  /** Apple's signed transaction, or Google's purchase token. */
  receipt: string;
  /** `pending` is not paid yet. `unfinished` is paid, and Google refunds it after three days. */
  state: 'pending' | 'unfinished' | 'finished';
  /** Tells the store that the purchase is delivered. */
  finish(): Promise<void>;
}

/** `deferred` awaits an approval, such as a parent's, and is not listed until then. */
export type PurchaseRequestResult = 'submitted' | 'deferred' | 'cancelled';

/** The App Store or Google Play. Every method rejects when the store is unavailable. */
export interface BillingClient {
  storeName: 'apple' | 'google';
  /** Omits the products that the store does not sell to this user. */
  listProducts(productIds: string[]): Promise<StoreProduct[]>;
  /** Shows the store's payment sheet. Read the purchase from `listPurchases`. */
  requestPurchase(productId: string): Promise<PurchaseRequestResult>;
  /** Lists the active and the unfinished purchases, without a prompt. */
  listPurchases(): Promise<StorePurchase[]>;
  /** Reloads the purchases of the store account. The App Store asks for its password. */
  reloadPurchases(): Promise<'reloaded' | 'cancelled'>;
  /** Calls `listener` when the store reports a purchase, an approval or a renewal. */
  addPurchaseListener(listener: () => void): Unsubscribe;
  openSubscriptionSettings(productId: string): Promise<void>;
}

export interface BillingServices {
  billingClient: BillingClient;
}
