import type { Schemas } from '@islamic-all-one/api-client';
import type { Unsubscribe } from './core';

/** The phone's side of FCM or APNs. */
export interface PushClient {
  /** On iOS it stays pending for as long as the phone is offline. */
  getToken(): Promise<Schemas['PushDevice']>;
  /** Stops delivery to this phone. On Android it rejects while the phone is offline. */
  deleteToken(): Promise<void>;
  addTokenChangeListener(listener: () => void): Unsubscribe;
  /** Calls `listener` with the data of each notification that arrives in the foreground or is tapped. */
  addNotificationListener(listener: (data: unknown) => void): Unsubscribe;
}

export interface PushServices {
  /** Null in an Android build without `google-services.json`. */
  pushClient: PushClient | null;
}
