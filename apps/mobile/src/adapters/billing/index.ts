import type { BillingServices } from '../../services/billing';
import type { BaseServices } from '../../services/services';
import { createBillingClient } from './billing-client';

export function createBillingAdapters({ device }: BaseServices): BillingServices {
  return { billingClient: createBillingClient(device.platform) };
}
