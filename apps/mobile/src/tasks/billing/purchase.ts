import type { PurchaseProblem } from '../../domain/entitlement';
import { purchaseProblemValue } from '../../store';
import type { TaskContext } from '../task-context';
import { getActiveEntitlement, syncEntitlement } from './entitlement';

/** `none` means that the store account has no active subscription. */
type SyncOutcome = 'unlocked' | 'none' | PurchaseProblem;

export type RestoreOutcome = SyncOutcome | 'cancelled';
export type PurchaseOutcome = RestoreOutcome | 'deferred';

export async function checkPurchases(context: TaskContext): Promise<SyncOutcome> {
  await syncEntitlement(context);
  if (getActiveEntitlement(context)) return 'unlocked';
  return context.store.getValue(purchaseProblemValue) ?? 'none';
}

/** Rejects if the payment fails or the store is unavailable. */
export async function buyPremium(
  context: TaskContext,
  productId: string,
): Promise<PurchaseOutcome> {
  const result = await context.services.billingClient.requestPurchase(productId);
  if (result !== 'submitted') return result;
  try {
    return await checkPurchases(context);
  } catch (error) {
    // The user may have paid, so this is not a failed payment.
    context.services.errorReporter.reportError(error);
    context.store.setValue(purchaseProblemValue, 'unverified');
    return 'unverified';
  }
}

/** Rejects if the store is unavailable. */
export async function restorePremium(context: TaskContext): Promise<RestoreOutcome> {
  const result = await context.services.billingClient.reloadPurchases();
  return result === 'cancelled' ? result : checkPurchases(context);
}
