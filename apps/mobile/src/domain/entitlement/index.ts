import { z } from 'zod';

export const entitlementSchema = z.object({
  premium: z.boolean(),
  productId: z.string(),
  /** Null for a purchase that never expires. */
  expiresAt: z.iso.datetime({ offset: true }).nullable(),
  /** Issued by the server, and sent with requests for premium audio. The app never parses it. */
  accessToken: z.string(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** Needs no network, so premium works offline until `expiresAt`. */
export function isEntitlementActive(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.premium) return false;
  return entitlement.expiresAt === null || now < new Date(entitlement.expiresAt);
}
