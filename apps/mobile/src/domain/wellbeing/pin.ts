import { z } from 'zod';
import { normalizeDigits } from '../language';
import { MINUTE_MS } from '../time';

export const MAX_PIN_LENGTH = 8;
export const MAX_FAILED_ATTEMPTS = 5;
const LOCK_DURATION_MS = 5 * MINUTE_MS;

const uptimeSchema = z.object({ bootCount: z.number(), elapsedMs: z.number() });
/** Time since boot, which the user cannot set. */
export type Uptime = z.infer<typeof uptimeSchema>;

export const pinRecordSchema = z.object({
  salt: z.string(),
  iterationCount: z.int(),
  pinHash: z.string(),
  recoveryCodeHash: z.string(),
  failedAttemptCount: z.int(),
  lockedAt: uptimeSchema.nullable(),
});
export type PinRecord = z.infer<typeof pinRecordSchema>;

/** Returns a PIN of 4 to 8 digits in ASCII, whichever keypad typed it, or null. */
export function parsePin(text: string): string | null {
  const pin = normalizeDigits(text);
  return /^\d{4,8}$/.test(pin) ? pin : null;
}

/** Takes the last 12 hex digits of a random UUID, all of which are random: "1A2B-3C4D-5E6F". */
export function createRecoveryCode(uuid: string): string {
  return uuid
    .slice(-12)
    .toUpperCase()
    .replace(/(.{4})(?=.)/g, '$1-');
}

export function normalizeRecoveryCode(text: string): string {
  return normalizeDigits(text).toUpperCase().replaceAll('O', '0').replace(/[\s-]/g, '');
}

/** After a reboot only the time since that boot is certain to have passed. */
export function getRemainingLockMs({ lockedAt }: PinRecord, now: Uptime): number {
  if (!lockedAt) return 0;
  const passedMs =
    now.bootCount === lockedAt.bootCount ? now.elapsedMs - lockedAt.elapsedMs : now.elapsedMs;
  return Math.max(0, LOCK_DURATION_MS - passedMs);
}

/** The fifth failure starts a lock, and the count starts again after it. */
export function recordFailedAttempt(record: PinRecord, now: Uptime): PinRecord {
  const failedAttemptCount = (record.failedAttemptCount + 1) % MAX_FAILED_ATTEMPTS;
  return { ...record, failedAttemptCount, lockedAt: failedAttemptCount === 0 ? now : null };
}
