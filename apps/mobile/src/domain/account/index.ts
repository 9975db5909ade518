import { z } from 'zod';
import { LANGUAGES, normalizeDigits } from '../language';

export const SIGN_IN_CODE_LENGTH = 6;
/** In Unicode code points, as the server counts. */
export const MAX_DISPLAY_NAME_LENGTH = 50;

export const profileSchema = z.object({
  id: z.string(),
  email: z.string(),
  /** Empty until the user chooses one. */
  displayName: z.string(),
  avatarUrl: z.string().optional(),
  language: z.enum(LANGUAGES),
  isSuspended: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;

export const emailSchema = z.string().trim().toLowerCase().pipe(z.email());

export const displayNameSchema = z
  .string()
  .trim()
  .refine((name) => name !== '' && [...name].length <= MAX_DISPLAY_NAME_LENGTH);

/** Returns the ASCII digits of a typed code, or of the code inside a pasted sentence. */
export function extractSignInCode(text: string): string {
  const normalizedText = normalizeDigits(text);
  const wholeCode = new RegExp(`\\d{${SIGN_IN_CODE_LENGTH}}`).exec(normalizedText)?.[0];
  return wholeCode ?? normalizedText.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
