import type { Prayer } from '../prayer';
import type { Reminder } from '../reminders';
import type { IsoDate } from '../time';

/** Each is an Android channel, and a sound on iOS. */
export const NOTIFICATION_CHANNELS = ['azan', 'silent', 'reminder', 'alarm', 'push'] as const;
export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];

/** What a notification announces. `eventTime` is the time of the prayer or of the fast's limit. */
export type NotificationSubject =
  | { kind: 'prayer' | 'preAlert'; prayer: Prayer; date: IsoDate; eventTime: Date }
  | { kind: 'sehriWake' | 'sehriEnd' | 'iftar'; isMoonDependent: boolean; eventTime: Date }
  | { kind: 'durood' | 'custom'; label: Reminder['label'] }
  | { kind: 'zakat' | 'renewal' | 'test' };

export interface PlannedNotification {
  /** The same in every schedule, so that scheduling again replaces the pending request. */
  id: string;
  time: Date;
  channel: NotificationChannel;
  subject: NotificationSubject;
}
