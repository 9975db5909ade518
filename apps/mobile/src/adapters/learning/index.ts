import type { LearningServices } from '../../services/learning';
import { speechSynthesizer } from './speech-synthesizer';

export function createLearningAdapters(): LearningServices {
  return { speechSynthesizer };
}
