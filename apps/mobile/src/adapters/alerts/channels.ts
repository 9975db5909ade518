import {
  AndroidAudioUsage,
  AndroidImportance,
  AndroidNotificationVisibility,
  type NotificationChannelInput,
} from 'expo-notifications';
import type { NotificationChannel } from '../../domain/notifications';

interface ChannelDefinition {
  /** Android fixes a channel's sound when it is created, so a new sound needs a new id. */
  id: string;
  /** A bundled file name, true for the system sound, or false for none. */
  sound: Record<'android' | 'ios', string | boolean>;
  /** Alarm usage plays at the alarm volume, and passes the Do Not Disturb of auto-silent. */
  usage: AndroidAudioUsage;
}

export type ChannelDefinitions = Record<NotificationChannel, ChannelDefinition>;

const SYSTEM_SOUND = { android: true, ios: true };

export function createChannelDefinitions(hasAzanSound: boolean): ChannelDefinitions {
  const { ALARM, NOTIFICATION } = AndroidAudioUsage;
  return {
    azan: hasAzanSound
      ? { id: 'azan-v1', sound: { android: 'azan.ogg', ios: 'azan_clip.wav' }, usage: ALARM }
      : { id: 'azan-system-sound-v1', sound: SYSTEM_SOUND, usage: ALARM },
    alarm: {
      id: 'alarm-v1',
      sound: { android: 'alarm_tone.wav', ios: 'alarm_tone.wav' },
      usage: ALARM,
    },
    reminder: { id: 'reminder-v1', sound: SYSTEM_SOUND, usage: NOTIFICATION },
    // The server names this id in each message: see server/internal/push/fcm.go.
    push: { id: 'push-v1', sound: SYSTEM_SOUND, usage: NOTIFICATION },
    silent: { id: 'silent-v1', sound: { android: false, ios: false }, usage: NOTIFICATION },
  };
}

export function createChannelInput(
  { sound, usage }: ChannelDefinition,
  name: string,
): NotificationChannelInput {
  return {
    name,
    importance: AndroidImportance.HIGH,
    lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
    audioAttributes: { usage },
    enableVibrate: true,
    showBadge: false,
    // expo-notifications reads an absent `sound` as the system sound, and null as none.
    ...(sound.android !== true && { sound: sound.android || null }),
  };
}
