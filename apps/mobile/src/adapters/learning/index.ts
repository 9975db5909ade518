import type { LearningServices } from '../../services/learning';
import type { BaseServices } from '../../services/services';

export function createLearningAdapters(_base: BaseServices): LearningServices {
  return {};
}
