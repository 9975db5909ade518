import type { BillingServices } from '../../../src/services/billing';
import type { BaseServices } from '../../../src/services/services';
import type { FakeEnvironment } from '../environment';
import { createFakeBillingClient } from './billing-client';

export function createBillingFakes(
  environment: FakeEnvironment,
  base: BaseServices,
): BillingServices {
  return { billingClient: createFakeBillingClient(environment, base) };
}
