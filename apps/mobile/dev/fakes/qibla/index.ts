import type { QiblaServices } from '../../../src/services/qibla';
import type { BaseServices } from '../../../src/services/services';
import type { FakeEnvironment } from '../environment';

export function createQiblaFakes(
  _environment: FakeEnvironment,
  _base: BaseServices,
): QiblaServices {
  return {};
}
