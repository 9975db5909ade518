import { ApiError, hasErrorCode, readData } from '@islamic-all-one/api-client';
import {
  type Entitlement,
  isEntitlementActive,
  type PurchaseProblem,
} from '../../domain/entitlement';
import type { StorePurchase } from '../../services/billing';
import { type AppStore, entitlementValue, purchaseProblemValue } from '../../store';
import type { TaskContext } from '../task-context';

/** The token is in secure storage, because the phone's own backup includes the store. */
export const ENTITLEMENT_TOKEN_KEY = 'entitlementToken';

export function getActiveEntitlement({ services, store }: TaskContext): Entitlement | null {
  const entitlement = store.getValue(entitlementValue);
  return isEntitlementActive(entitlement, services.clock.getNow()) ? entitlement : null;
}

/** Returns the token that the server requires for premium audio. */
export function getAccessToken({ services }: TaskContext): Promise<string | null> {
  return services.secureStorage.getItem(ENTITLEMENT_TOKEN_KEY);
}

export async function hasPremiumAccess(context: TaskContext): Promise<boolean> {
  return getActiveEntitlement(context) !== null && (await getAccessToken(context)) !== null;
}

const lastSyncByStore = new WeakMap<AppStore, Promise<void>>();

/**
 * Loads renewals and refunds from the server, then has it verify the store's purchases. Without a
 * connection the stored entitlement stands. Rejects if the store is unavailable. Concurrent calls
 * run in sequence, so that an older response cannot overwrite a newer one.
 */
export function syncEntitlement(context: TaskContext): Promise<void> {
  const startSync = (): Promise<void> => runSync(context);
  const sync = (lastSyncByStore.get(context.store) ?? Promise.resolve()).then(startSync, startSync);
  lastSyncByStore.set(context.store, sync);
  return sync;
}

async function runSync(context: TaskContext): Promise<void> {
  await refreshEntitlement(context);
  let problem: PurchaseProblem | null = null;
  for (const purchase of await context.services.billingClient.listPurchases()) {
    problem = (await processPurchase(context, purchase)) ?? problem;
  }
  context.store.setValue(purchaseProblemValue, problem);
}

async function refreshEntitlement(context: TaskContext): Promise<void> {
  const { api, secureStorage } = context.services;
  const accessToken = await getAccessToken(context);
  if (accessToken === null) return;
  try {
    const header = { 'X-Entitlement-Token': accessToken };
    const entitlement = await readData(api.GET('/billing/entitlement', { params: { header } }));
    context.store.setValue(entitlementValue, entitlement);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (error.code === 'invalid_entitlement_token') {
      await secureStorage.deleteItem(ENTITLEMENT_TOKEN_KEY);
    }
  }
}

/** Finishes `purchase` only after its entitlement is stored, so an interrupted one is listed again. */
async function processPurchase(
  context: TaskContext,
  purchase: StorePurchase,
): Promise<PurchaseProblem | null> {
  if (purchase.state === 'pending') return 'pending';
  if (purchase.state === 'finished' && (await hasPremiumAccess(context))) return null;
  try {
    await redeemReceipt(context, purchase.receipt);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (hasErrorCode(error, 'purchase_pending')) return 'pending';
    return hasErrorCode(error, 'invalid_receipt') ? 'rejected' : 'unverified';
  }
  // Premium is unlocked even if this fails, and the next sync tries again.
  if (purchase.state === 'unfinished') {
    await purchase.finish().catch(context.services.errorReporter.reportError);
  }
  return null;
}

async function redeemReceipt(context: TaskContext, receipt: string): Promise<void> {
  const { api, billingClient, secureStorage } = context.services;
  const body = { store: billingClient.storeName, receipt };
  const { entitlement, accessToken } = await readData(api.POST('/billing/receipts', { body }));
  // The receipt of an ended subscription must not replace an active one.
  if (!entitlement.premium && (await hasPremiumAccess(context))) return;
  await secureStorage.setItem(ENTITLEMENT_TOKEN_KEY, accessToken);
  context.store.setValue(entitlementValue, entitlement);
}
