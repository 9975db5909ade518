import { readData } from '@islamic-all-one/api-client';
import { profileValue, pushTokenOwnerIdValue, type StoreReader } from '../store';
import type { TaskContext } from './task-context';

function getUserId(store: StoreReader): string | null {
  return store.getValue(profileValue)?.id ?? null;
}

/**
 * Deletes the token of a session that has ended, and returns whether there was one. This stops
 * delivery even if the server never heard of the sign-out.
 */
export async function deleteOrphanedPushToken({
  services: { pushClient },
  store,
}: TaskContext<StoreReader>): Promise<boolean> {
  const ownerId = store.getValue(pushTokenOwnerIdValue);
  if (!pushClient || ownerId === null || ownerId === getUserId(store)) return false;
  await pushClient.deleteToken();
  return true;
}

async function registerPushToken({ services, store }: TaskContext): Promise<void> {
  const { api, notificationScheduler, pushClient } = services;
  const isPermitted = (await notificationScheduler.getPermission()) === 'granted';
  const userId = getUserId(store);
  if (!pushClient || !isPermitted || userId === null) return;

  store.setValue(pushTokenOwnerIdValue, userId);
  const body = await pushClient.getToken();
  if (getUserId(store) === userId) await readData(api.PUT('/me/push-device', { body }));
}

/**
 * Gives the server a token for the current session, and for no other. Runs are not queued, because
 * a sign-out must not wait for a `getToken` that is pending.
 */
export async function syncPushToken(context: TaskContext): Promise<void> {
  if (await deleteOrphanedPushToken(context)) context.store.reset(pushTokenOwnerIdValue);
  await registerPushToken(context);
}
