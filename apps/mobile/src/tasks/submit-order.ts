import { ApiError, hasErrorCode, readData, type Schemas } from '@islamic-all-one/api-client';
import type { Checkout } from '../domain/shop';
import { cartValue, pendingCheckoutValue, recipientValue } from '../store';
import type { TaskContext } from './task-context';

export type SubmissionResult =
  | { kind: 'placed'; order: Schemas['ShopOrder'] }
  /** This cart was ordered with other details, before a sign-out removed the pending checkout. */
  | { kind: 'alreadyPlaced' }
  | { kind: 'refused'; error: unknown }
  /** The order may exist. The checkout stays pending until it is submitted again. */
  | { kind: 'unknown'; error: unknown }
  /** Nothing was sent, because the idempotency key would not have survived a restart. */
  | { kind: 'notSaved' };

/** A 403 or a 429 shows that this attempt failed, but says nothing about an earlier one. */
function isRefusal(error: unknown, isRetry: boolean): boolean {
  if (!(error instanceof ApiError) || error.status === undefined) return false;
  return isRetry ? [400, 409].includes(error.status) : error.status < 500;
}

/** Orders the cart. While a checkout is pending, that one is sent again in place of `newCheckout`. */
export async function submitOrder(
  { services, store }: TaskContext,
  newCheckout: Checkout,
): Promise<SubmissionResult> {
  const pendingCheckout = store.getValue(pendingCheckoutValue);
  const isRetry = pendingCheckout !== null;
  const checkout = pendingCheckout ?? newCheckout;
  const cart = store.getValue(cartValue);
  const idempotencyKey = cart.idempotencyKey ?? services.device.createId();
  const clearCart = (): void =>
    store.runTransaction(() => {
      store.reset(cartValue);
      store.reset(pendingCheckoutValue);
    });

  store.runTransaction(() => {
    store.updateValue(cartValue, { idempotencyKey });
    store.setValue(pendingCheckoutValue, checkout);
    store.setValue(recipientValue, checkout.recipient);
  });
  if (!isRetry && !(await store.writer.flush())) {
    store.reset(pendingCheckoutValue);
    return { kind: 'notSaved' };
  }

  const { recipient, currency, deliveryFee } = checkout;
  const items = cart.items.map(({ productId, quantity, unitPrice }) => ({
    productId,
    quantity,
    unitPrice,
  }));
  try {
    const order = await readData(
      services.api.POST('/orders', {
        params: { header: { 'Idempotency-Key': idempotencyKey } },
        body: { ...recipient, items, currency, deliveryFee },
      }),
    );
    clearCart();
    return { kind: 'placed', order };
  } catch (error) {
    if (hasErrorCode(error, 'idempotency_key_reused')) {
      clearCart();
      return { kind: 'alreadyPlaced' };
    }
    if (!isRefusal(error, isRetry)) return { kind: 'unknown', error };
    store.reset(pendingCheckoutValue);
    return { kind: 'refused', error };
  }
}
