import { z } from 'zod';
import { LANGUAGES } from '../../domain/language';
import { decimalSchema } from '../../domain/money';
import { cartItemSchema, recipientSchema } from '../../domain/shop';
import { defineValue } from '../definitions';

export const cartValue = defineValue({
  name: 'cart',
  schema: z.object({
    items: z.array(cartItemSchema),
    /** A submission of `items` whose result is unknown. `items` must not change while it is set. */
    pendingOrder: z
      .object({
        idempotencyKey: z.string(),
        userId: z.string(),
        recipient: recipientSchema,
        currency: z.string(),
        deliveryFee: decimalSchema,
        language: z.enum(LANGUAGES),
      })
      .nullable(),
  }),
  defaultValue: { items: [], pendingOrder: null },
  isBackedUp: false,
});

/** Fills the checkout form of the same user next time. */
export const lastRecipientValue = defineValue({
  name: 'lastRecipient',
  schema: z.object({ userId: z.string(), recipient: recipientSchema }).nullable(),
  defaultValue: null,
  isBackedUp: false,
});
