import type { AlertServices } from '../../../src/services/alerts';
import type { BaseServices } from '../../../src/services/services';
import type { FakeEnvironment } from '../environment';

export function createAlertFakes(
  _environment: FakeEnvironment,
  _base: BaseServices,
): AlertServices {
  return {};
}
