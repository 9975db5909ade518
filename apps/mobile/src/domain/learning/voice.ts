export interface Voice {
  id: string;
  /** BCP 47, such as `ar` or `ar-SA`. */
  languageTag: string;
  isEnhanced: boolean;
}

/** Returns the best Arabic voice, or undefined if the phone has none. */
export function selectArabicVoice(voices: readonly Voice[]): Voice | undefined {
  const arabicVoices = voices.filter((voice) => voice.languageTag.split('-')[0] === 'ar');
  return arabicVoices.find((voice) => voice.isEnhanced) ?? arabicVoices[0];
}
