import type { TextInputProps } from 'react-native';
import { MAX_PIN_LENGTH } from '../../../domain/wellbeing';

/** Autofill is off, or the phone would offer the PIN to whoever holds it. */
export const PIN_INPUT_PROPS = {
  secureTextEntry: true,
  inputMode: 'numeric',
  autoComplete: 'off',
  importantForAutofill: 'no',
  maxLength: MAX_PIN_LENGTH,
} satisfies TextInputProps;
