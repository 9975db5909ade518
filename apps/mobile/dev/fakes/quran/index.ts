import type { QuranServices } from '../../../src/services/quran';
import type { BaseServices } from '../../../src/services/services';
import type { FakeEnvironment } from '../environment';

export function createQuranFakes(
  _environment: FakeEnvironment,
  _base: BaseServices,
): QuranServices {
  return {};
}
