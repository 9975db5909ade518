import { z } from 'zod';
import type { NotificationSubject } from './planned-notification';

export const NOTIFICATION_ROUTES: Record<NotificationSubject['kind'], string> = {
  prayer: '/prayer-times',
  preAlert: '/prayer-times',
  sehriWake: '/ramadan',
  sehriEnd: '/ramadan',
  iftar: '/ramadan',
  durood: '/tasbih',
  custom: '/reminders',
  zakat: '/zakat/records',
  renewal: '/',
  test: '/alert-diagnostics',
};

// The router hands a URL with a scheme or a leading "//" to the browser.
const notificationDataSchema = z.object({ route: z.string().regex(/^\/(?![/\\])/) });

/** Returns the in-app path in the `data` of a local or push notification, or null if it has none. */
export function parseNotificationRoute(data: unknown): string | null {
  return notificationDataSchema.safeParse(data).data?.route ?? null;
}
