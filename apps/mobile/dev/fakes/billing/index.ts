import type { BillingServices } from '../../../src/services/billing';
import type { BaseServices } from '../../../src/services/services';
import type { FakeEnvironment } from '../environment';

export function createBillingFakes(
  _environment: FakeEnvironment,
  _base: BaseServices,
): BillingServices {
  return {};
}
