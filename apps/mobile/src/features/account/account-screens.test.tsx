import { advanceTime, fireEvent, pressControl, renderApp, screen } from '../../../test/render-app';
import { createSessionSeed, TEST_SESSION } from '../../../test/session';
import { profileValue } from '../../store';

const { token, user } = TEST_SESSION;
const respondEmpty = () => new Response(null, { status: 204 });
const respondError = (status, code) => Response.json({ error: code, code }, { status });
const failRequest = () => Promise.reject(new TypeError('Network request failed'));

const DEFAULT_ROUTES = {
  'POST /auth/request-code': respondEmpty,
  'POST /auth/verify-code': ({ code }) =>
    code === '012345' ? Response.json(TEST_SESSION) : respondError(400, 'incorrect_code'),
  'POST /auth/sign-out': respondEmpty,
  'GET /me': () => Response.json(user),
  'PATCH /me': (changes) => Response.json({ ...user, ...changes }),
  'DELETE /me': respondEmpty,
};

async function renderWithServer(path, { routes, ...scenario } = {}) {
  const requests = [];
  async function fetch(request) {
    const route = `${request.method} ${new URL(request.url).pathname}`;
    const body = JSON.parse((await request.text()) || 'null');
    requests.push({ route, body });
    return ({ ...DEFAULT_ROUTES, ...routes }[route] ?? failRequest)(body);
  }
  const app = await renderApp(path, { fetch, ...scenario });
  await advanceTime(100);
  return {
    ...app,
    getBodies: (route) => requests.filter((sent) => sent.route === route).map(({ body }) => body),
    readSession: async () => ({
      token: app.environment.storage.getItem('secure.sessionToken'),
      user: (await app.reopenStore()).getValue(profileValue),
    }),
  };
}

const renderSignedIn = (path, scenario) =>
  renderWithServer(path, { seed: createSessionSeed(), ...scenario });

async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(100);
}

async function requestCode(email = user.email) {
  await typeText('Email address', email);
  await pressControl('Send code');
}

const GUEST = { token: null, user: null };

test('signs in with a code in Bangla digits and returns to the previous screen', async () => {
  const app = await renderWithServer('/account');
  await pressControl('Sign in');
  await requestCode();

  await typeText('Six-digit code', '০১২৩৪৫');

  expect(app.getPathname()).toBe('/account');
  expect(await app.readSession()).toEqual({ token, user });
});

test('sends nothing for an invalid address', async () => {
  const app = await renderWithServer('/sign-in');

  await requestCode('member@');

  expect(await screen.findByText(/Enter an address such as/)).toBeOnTheScreen();
  expect(app.getBodies('POST /auth/request-code')).toEqual([]);
});

test('stays a guest and shows a toast after an incorrect code', async () => {
  const app = await renderWithServer('/sign-in');
  await requestCode();

  await typeText('Six-digit code', '999999');

  expect(app.getEvents('toast')).toEqual([expect.stringContaining('isn’t right')]);
  expect(await app.readSession()).toEqual(GUEST);
});

test('shows a toast and keeps the address when the server is unreachable', async () => {
  const app = await renderWithServer('/sign-in', {
    routes: { 'POST /auth/request-code': failRequest },
  });

  await requestCode();

  expect(app.getEvents('toast')).toEqual([expect.stringContaining('No connection')]);
  expect(screen.getByDisplayValue(user.email)).toBeOnTheScreen();
});

test('offers a new code after a minute', async () => {
  const app = await renderWithServer('/sign-in');
  await requestCode();
  await advanceTime(58_000);
  expect(screen.queryByText('Send a new code')).toBeNull();

  await advanceTime(2_000);
  await pressControl('Send a new code');

  expect(app.getBodies('POST /auth/request-code')).toHaveLength(2);
});

test('signs out on a 401', async () => {
  const app = await renderSignedIn('/account', {
    routes: { 'GET /me': () => respondError(401, 'unauthorized') },
  });

  expect(await app.readSession()).toEqual(GUEST);
  expect(app.getEvents('toast')).toEqual([expect.stringContaining('signed out')]);
});

test('stays signed in while offline', async () => {
  const app = await renderSignedIn('/account', { routes: { 'GET /me': failRequest } });

  expect(await app.readSession()).toEqual({ token, user });
});

test('signs out while offline', async () => {
  const app = await renderSignedIn('/account', { routes: { 'POST /auth/sign-out': failRequest } });

  await pressControl('Sign out');

  expect(await app.readSession()).toEqual(GUEST);
});

test('starts as a guest when a restored backup has a profile but no token', async () => {
  const app = await renderWithServer('/account', {
    seed: (store) => store.setValue(profileValue, user),
  });

  expect(await app.readSession()).toEqual(GUEST);
});

test('saves a new name', async () => {
  const app = await renderSignedIn('/account');

  await typeText('Your name', ' New Name ');
  await pressControl('Save');

  expect((await app.readSession()).user.displayName).toBe('New Name');
});

test('tells the server the language of the app', async () => {
  const app = await renderSignedIn('/account', { language: 'tr' });

  expect(app.getBodies('PATCH /me')).toEqual([{ language: 'tr' }]);
});

test('deletes nothing unless the user confirms', async () => {
  const app = await renderSignedIn('/account/delete', { options: { confirmationAnswer: false } });

  await pressControl('Delete my account');

  expect(app.getBodies('DELETE /me')).toEqual([]);
});

test('keeps the session when the deletion fails', async () => {
  const app = await renderSignedIn('/account/delete', { routes: { 'DELETE /me': failRequest } });

  await pressControl('Delete my account');
  await advanceTime(100);

  expect(app.getEvents('toast')).toEqual([expect.stringContaining('No connection')]);
  expect(await app.readSession()).toEqual({ token, user });
});
