import type { Voice } from '../domain/learning';

/** The phone's text-to-speech engine. */
export interface SpeechSynthesizer {
  listVoices(): Promise<Voice[]>;
  /** Resolves when the utterance ends or is stopped, and rejects if the engine fails. */
  speakArabic(text: string, voiceId: string): Promise<void>;
  stop(): Promise<void>;
}

export interface LearningServices {
  speechSynthesizer: SpeechSynthesizer;
}
