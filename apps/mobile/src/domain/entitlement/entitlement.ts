import { z } from 'zod';

export const entitlementSchema = z.object({
  premium: z.boolean(),
  productId: z.string(),
  /** Null for a purchase that never expires. */
  expiresAt: z.iso.datetime({ offset: true }).nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/**
 * Why a purchase in the store has not unlocked premium: its payment is `pending`, the server was
 * unreachable (`unverified`), or the server refused its receipt (`rejected`).
 */
export const purchaseProblemSchema = z.enum(['pending', 'unverified', 'rejected']);
export type PurchaseProblem = z.infer<typeof purchaseProblemSchema>;

/** Needs no network, so premium works offline until `expiresAt`. */
export function isEntitlementActive(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.premium) return false;
  return entitlement.expiresAt === null || now < new Date(entitlement.expiresAt);
}
