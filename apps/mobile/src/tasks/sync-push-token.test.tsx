import { createPhone, openEnvironmentStore } from '../../test/scenario';
import { createSessionSeed, TEST_SESSION } from '../../test/session';
import { createTestServices } from '../../test/test-services';
import { profileValue } from '../store';
import { refreshInBackground } from './refresh-in-background';
import { clearSession } from './session';
import { syncPushToken } from './sync-push-token';

/** Returns a signed-in phone, and the bodies of the registrations that its server receives. */
async function createContext() {
  const { environment } = await createPhone({ seed: createSessionSeed() });
  const registrations = [];
  environment.fetch = async (request) => {
    registrations.push(await request.json());
    return new Response(null, { status: 204 });
  };
  const { services } = createTestServices(environment);
  const store = await openEnvironmentStore(environment);
  const getPhoneToken = () => environment.storage.getItem('pushToken');
  return { context: { services, store }, environment, registrations, getPhoneToken };
}

/** Registers a token, then signs out while the token cannot be deleted. */
async function signOutOffline({ context, environment }) {
  await syncPushToken(context);
  environment.setOption('isPushDeletionFailing', true);
  await clearSession(context);
  await expect(syncPushToken(context)).rejects.toThrow('simulated deletion failure');
  environment.setOption('isPushDeletionFailing', false);
}

test('registers the token of a signed-in user', async () => {
  const { context, registrations, getPhoneToken } = await createContext();

  await syncPushToken(context);

  expect(registrations).toEqual([{ provider: 'fcm', token: getPhoneToken() }]);
});

test('requests no token for a guest', async () => {
  const { context, getPhoneToken } = await createContext();
  await clearSession(context);

  await syncPushToken(context);

  expect(getPhoneToken()).toBeNull();
});

test('requests no token without the notification permission', async () => {
  const { context, environment, getPhoneToken } = await createContext();
  environment.setOption('notificationPermission', 'blocked');

  await syncPushToken(context);

  expect(getPhoneToken()).toBeNull();
});

test('registers nothing in a build without push', async () => {
  const { context, registrations } = await createContext();

  await syncPushToken({ ...context, services: { ...context.services, pushClient: null } });

  expect(registrations).toEqual([]);
});

test('deletes the token once after the session ends', async () => {
  const { context, environment } = await createContext();
  await syncPushToken(context);
  await clearSession(context);

  await syncPushToken(context);
  await syncPushToken(context);

  expect(environment.events.filter(({ name }) => name === 'deletePushToken')).toHaveLength(1);
});

test('retries a failed deletion on the next run', async () => {
  const phone = await createContext();
  await signOutOffline(phone);

  await syncPushToken(phone.context);

  expect(phone.getPhoneToken()).toBeNull();
});

test('retries a failed deletion in the background task', async () => {
  const phone = await createContext();
  await signOutOffline(phone);
  await phone.context.store.writer.flush();

  await refreshInBackground(phone.context.services);

  expect(phone.getPhoneToken()).toBeNull();
});

test('keeps the token of the current session in the background task', async () => {
  const { context, registrations, getPhoneToken } = await createContext();
  await syncPushToken(context);
  await context.store.writer.flush();

  await refreshInBackground(context.services);

  expect(getPhoneToken()).toBe(registrations[0].token);
});

test('gives the next user a new token', async () => {
  const phone = await createContext();
  await signOutOffline(phone);
  const id = '00000000-0000-4000-8000-000000000002';
  phone.context.store.setValue(profileValue, { ...TEST_SESSION.user, id });

  await syncPushToken(phone.context);

  expect(new Set(phone.registrations.map(({ token }) => token)).size).toBe(2);
});

test('does not register a token that arrives after sign-out', async () => {
  const { context, registrations } = await createContext();
  context.services.pushClient.getToken = async () => {
    await clearSession(context);
    return { provider: 'apns', token: 'late' };
  };

  await syncPushToken(context);

  expect(registrations).toEqual([]);
});
