import type { LibraryServices } from '../../../src/services/library';
import type { BaseServices } from '../../../src/services/services';
import type { FakeEnvironment } from '../environment';

export function createLibraryFakes(
  _environment: FakeEnvironment,
  _base: BaseServices,
): LibraryServices {
  return {};
}
