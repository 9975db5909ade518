import * as Speech from 'expo-speech';
import type { SpeechSynthesizer } from '../../services/learning';

/** Relative to the engine's normal rate; slow enough for a learner to repeat. */
const SPEECH_RATE = 0.75;

export const speechSynthesizer: SpeechSynthesizer = {
  async listVoices() {
    const voices = await Speech.getAvailableVoicesAsync();
    return voices.map((voice) => ({
      id: voice.identifier,
      languageTag: voice.language,
      isEnhanced: voice.quality === Speech.VoiceQuality.Enhanced,
    }));
  },
  speakArabic: (text, voiceId) =>
    new Promise((resolve, reject) => {
      Speech.speak(text, {
        // Android passes this to Locale(language), which does not parse a region such as ar-SA.
        language: 'ar',
        voice: voiceId,
        rate: SPEECH_RATE,
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      });
    }),
  stop: () => Speech.stop(),
};
