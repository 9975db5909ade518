import { z } from 'zod';
import { cartItemSchema, checkoutSchema, recipientDraftSchema } from '../../domain/shop';
import { defineValue } from '../definitions';

export const cartValue = defineValue({
  name: 'cart',
  schema: z.object({
    items: z.array(cartItemSchema),
    /** Set by the first submission of `items`, and cleared when they change. */
    idempotencyKey: z.string().nullable(),
  }),
  defaultValue: { items: [], idempotencyKey: null },
  isBackedUp: false,
});

/** A submission whose result is unknown. The cart must not change while there is one. */
export const pendingCheckoutValue = defineValue({
  name: 'pendingCheckout',
  schema: checkoutSchema.nullable(),
  defaultValue: null,
  isBackedUp: false,
});

/** What the checkout form last held. It fills the form next time, also after a restart. */
export const recipientValue = defineValue({
  name: 'recipient',
  schema: recipientDraftSchema.nullable(),
  defaultValue: null,
  isBackedUp: false,
});
