import { act, advanceTime, renderApp } from '../../../test/render-app';
import { createSessionSeed } from '../../../test/session';

const REGISTRATION_PATH = '/me/push-device';

/** Renders the app signed in, against a server that records each path and finds nothing. */
async function renderWithPush(path, options = {}) {
  const requestPaths = [];
  const listeners = {};
  const captureListener = (name) => (listener) => {
    listeners[name] = listener;
    return () => undefined;
  };
  const app = await renderApp(path, {
    options,
    seed: createSessionSeed(),
    async fetch(request) {
      requestPaths.push(new URL(request.url).pathname);
      return Response.json({ error: 'not found', code: 'not_found' }, { status: 404 });
    },
    services: {
      pushClient: {
        getToken: async () => ({ provider: 'fcm', token: 'token' }),
        addTokenChangeListener: captureListener('tokenChange'),
        addNotificationListener: captureListener('notification'),
      },
    },
  });
  return {
    ...app,
    countRequests: (expectedPath) => requestPaths.filter((item) => item === expectedPath).length,
    async emitEvent(name, data) {
      act(() => listeners[name](data));
      await advanceTime(0);
    },
  };
}

test('registers once the user returns from allowing notifications', async () => {
  const app = await renderWithPush('/account', { notificationPermission: 'blocked' });
  expect(app.countRequests(REGISTRATION_PATH)).toBe(0);

  app.environment.setOption('notificationPermission', 'granted');
  await app.setAppState('foreground');

  expect(app.countRequests(REGISTRATION_PATH)).toBe(1);
});

test('registers again when the token changes', async () => {
  const app = await renderWithPush('/account');

  await app.emitEvent('tokenChange');

  expect(app.countRequests(REGISTRATION_PATH)).toBe(2);
});

test.each(['/orders/1', '/posts/1'])('reloads %s when a push announces it', async (route) => {
  const app = await renderWithPush(route);

  await app.emitEvent('notification', { route });

  expect(app.countRequests(route)).toBe(2);
});
