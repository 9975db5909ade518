import type { LearningServices } from '../../../src/services/learning';
import type { BaseServices } from '../../../src/services/services';
import type { FakeEnvironment } from '../environment';

export function createLearningFakes(
  _environment: FakeEnvironment,
  _base: BaseServices,
): LearningServices {
  return {};
}
