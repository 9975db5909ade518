import type { BillingServices } from '../../services/billing';
import type { BaseServices } from '../../services/services';

export function createBillingAdapters(_base: BaseServices): BillingServices {
  return {};
}
