import type { LearningServices } from '../../services/learning';
import type { BaseServices } from '../../services/services';
import { speechSynthesizer } from './speech-synthesizer';

export function createLearningAdapters(_base: BaseServices): LearningServices {
  return { speechSynthesizer };
}
