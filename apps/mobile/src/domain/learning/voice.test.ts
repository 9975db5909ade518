import { selectArabicVoice } from '.';

function createVoice(languageTag, isEnhanced = false) {
  return { id: languageTag, languageTag, isEnhanced };
}

test.each(['ar', 'ar-SA', 'ar-001'])('accepts the language tag %s', (languageTag) => {
  expect(selectArabicVoice([createVoice('en-US'), createVoice(languageTag)]).id).toBe(languageTag);
});

test('prefers an enhanced voice', () => {
  expect(selectArabicVoice([createVoice('ar-SA'), createVoice('ar-EG', true)]).id).toBe('ar-EG');
});

test('rejects other languages whose tag contains "ar"', () => {
  expect(selectArabicVoice([createVoice('es-AR'), createVoice('arn-CL')])).toBeUndefined();
});
