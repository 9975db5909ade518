import { z } from 'zod';
import { LANGUAGES, normalizeDigits } from '../language';
import { MINUTE_MS, SECOND_MS } from '../time';

export const SIGN_IN_CODE_LENGTH = 6;
/** Equals `codeLifetime` on the server. */
const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const RESEND_DELAY_SECONDS = 60;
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

export const codeRequestSchema = z.object({ email: z.string(), sentAt: z.iso.datetime() });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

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

export function isCodeUnexpired({ sentAt }: CodeRequest, now: Date): boolean {
  return now.getTime() - Date.parse(sentAt) < CODE_LIFETIME_MS;
}

/** Returns the seconds until another code is offered. A clock that was set back gives 0. */
export function countSecondsUntilResend({ sentAt }: CodeRequest, now: Date): number {
  const elapsedSeconds =
    Math.floor(now.getTime() / SECOND_MS) - Math.floor(Date.parse(sentAt) / SECOND_MS);
  return elapsedSeconds < 0 ? 0 : Math.max(0, RESEND_DELAY_SECONDS - elapsedSeconds);
}
