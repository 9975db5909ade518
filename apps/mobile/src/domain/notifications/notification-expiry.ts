import { HOUR_MS } from '../time';
import type { PlannedNotification } from './planned-notification';

/** Without the exact-alarm permission, Android delivers an alarm up to an hour late. */
export const MAX_DELIVERY_DELAY_MS = HOUR_MS;

/**
 * Returns the instant from which a late `notification` is dropped instead of shown, or null if it
 * never is. Android delivers every skipped alarm at once when the clock moves forward.
 */
export function getExpiryTime({ time, subject }: PlannedNotification): Date | null {
  switch (subject.kind) {
    case 'preAlert':
    case 'sehriWake':
    case 'sehriEnd':
      return subject.eventTime;
    case 'zakat':
    case 'renewal':
      return null;
    default:
      return new Date(time.getTime() + MAX_DELIVERY_DELAY_MS);
  }
}
