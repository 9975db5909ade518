import type { WellbeingServices } from '../../../src/services/wellbeing';
import type { BaseServices } from '../../../src/services/services';
import type { FakeEnvironment } from '../environment';

export function createWellbeingFakes(
  _environment: FakeEnvironment,
  _base: BaseServices,
): WellbeingServices {
  return {};
}
