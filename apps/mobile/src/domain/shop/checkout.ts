import { z } from 'zod';
import { decimalSchema } from '../money';
import { recipientSchema } from './recipient';

/** What an order holds besides the cart's items. */
export const checkoutSchema = z.object({
  recipient: recipientSchema,
  currency: z.string(),
  deliveryFee: decimalSchema,
});
export type Checkout = z.infer<typeof checkoutSchema>;
