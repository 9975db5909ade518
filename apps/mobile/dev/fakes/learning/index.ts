import type { Voice } from '../../../src/domain/learning';
import type { LearningServices } from '../../../src/services/learning';
import type { FakeEnvironment } from '../environment';

const UTTERANCE_DURATION_MS = 4000;
const DEFAULT_VOICES: Voice[] = [{ id: 'arabic-voice', languageTag: 'ar-SA', isEnhanced: false }];

/** Options: `speechVoices` and `isSpeechFailing`. Events: `speak` and `stopSpeech`. */
export function createLearningFakes(environment: FakeEnvironment): LearningServices {
  let endUtterance: (() => void) | undefined;
  return {
    speechSynthesizer: {
      listVoices: async () => environment.getOption('speechVoices', DEFAULT_VOICES),
      async speakArabic(text, voiceId) {
        if (environment.getOption('isSpeechFailing', false)) {
          throw new Error(`speech synthesis failed for voiceId ${voiceId}`);
        }
        environment.recordEvent('speak', { text, voiceId });
        await new Promise<void>((resolve) => {
          endUtterance = resolve;
          setTimeout(resolve, UTTERANCE_DURATION_MS);
        });
      },
      async stop() {
        environment.recordEvent('stopSpeech');
        endUtterance?.();
      },
    },
  };
}
