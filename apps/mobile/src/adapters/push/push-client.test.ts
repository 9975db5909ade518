import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import { createPushClient } from './push-client';

// Both libraries need their native modules at import.
jest.mock('expo-application', () => ({ getIosPushNotificationServiceEnvironmentAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  getDevicePushTokenAsync: async () => ({ data: 'first' }),
  addPushTokenListener: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test.each([
  ['android', null, 'fcm'],
  ['ios', 'development', 'apns_sandbox'],
  ['ios', 'production', 'apns'],
  ['ios', null, 'apns'],
])('a token on %s with APNs environment %s is for %s', async (platform, environment, provider) => {
  getIosPushNotificationServiceEnvironmentAsync.mockResolvedValue(environment);

  expect(await createPushClient(platform).getToken()).toEqual({ provider, token: 'first' });
});

test('reports a token event only if the token changed', async () => {
  const client = createPushClient('android');
  const listener = jest.fn();
  client.addTokenChangeListener(listener);
  const [[emitToken]] = Notifications.addPushTokenListener.mock.calls;
  await client.getToken();

  for (const data of ['first', 'second', 'second']) emitToken({ data });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports the data of received and tapped notifications', () => {
  const listener = jest.fn();
  createPushClient('ios').addNotificationListener(listener);
  const [[emitReceipt]] = Notifications.addNotificationReceivedListener.mock.calls;
  const [[emitResponse]] = Notifications.addNotificationResponseReceivedListener.mock.calls;

  emitReceipt({ request: { content: { data: { route: '/orders/1' } } } });
  emitResponse({ notification: { request: { content: { data: { route: '/posts/2' } } } } });

  expect(listener.mock.calls).toEqual([[{ route: '/orders/1' }], [{ route: '/posts/2' }]]);
});
