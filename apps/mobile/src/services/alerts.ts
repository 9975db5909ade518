import type { NotificationChannel } from '../domain/notifications';
import type { PermissionState, Unsubscribe } from './core';

export interface PendingNotification {
  id: string;
  time: Date;
  title: string;
}

export interface NotificationRequest extends PendingNotification {
  body: string;
  channel: NotificationChannel;
  /** The in-app path that a tap opens. */
  route: string;
  /** From this instant, Android drops the notification instead of showing it late. */
  expiryTime: Date | null;
}

export interface NotificationScheduler {
  /** False in a build without the downloaded azan, which plays the system sound instead. */
  hasAzanSound: boolean;
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Creates or renames the Android channels. */
  configureChannels(names: Record<NotificationChannel, string>): Promise<void>;
  listPending(): Promise<PendingNotification[]>;
  /** Replaces a pending notification that has the same id. */
  schedule(request: NotificationRequest): Promise<void>;
  cancel(id: string): Promise<void>;
  /**
   * Calls `listener` with the data of each tapped notification, local or push, including the one
   * that launched the app.
   */
  addTapListener(listener: (data: unknown) => void): Unsubscribe;
}

/** The system settings that can delay or mute an azan. iOS has only `sound`. */
export type DeliverySetting = 'exactAlarms' | 'sound' | 'alarmVolume' | 'battery';

/** `limited` can delay an alert on some phones; `blocked` delays or mutes it on all. */
export type DeliveryState = 'allowed' | 'limited' | 'blocked';

export type DeliveryStates = Partial<Record<DeliverySetting, DeliveryState>>;

export interface DeliverySettings {
  /** Omits the settings that the platform lacks. */
  getStates(): Promise<DeliveryStates>;
  openSetting(setting: DeliverySetting): Promise<void>;
}

export interface AlertServices {
  notificationScheduler: NotificationScheduler;
  deliverySettings: DeliverySettings;
}
