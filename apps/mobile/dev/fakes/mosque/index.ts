import type { MosqueServices } from '../../../src/services/mosque';
import type { BaseServices } from '../../../src/services/services';
import type { FakeEnvironment } from '../environment';

export function createMosqueFakes(
  _environment: FakeEnvironment,
  _base: BaseServices,
): MosqueServices {
  return {};
}
