import { advanceTime, fireEvent, pressControl, renderApp, screen } from '../../../test/render-app';
import { createSessionSeed, TEST_SESSION } from '../../../test/session';
import { codeRequestValue, profileValue } from '../../store';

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
    requests.push({ route, body, authorization: request.headers.get('Authorization') });
    return ({ ...DEFAULT_ROUTES, ...routes }[route] ?? failRequest)(body);
  }
  const app = await renderApp(path, { fetch, ...scenario });
  await advanceTime(100);
  return {
    ...app,
    getBodies: (route) => requests.filter((sent) => sent.route === route).map(({ body }) => body),
    getSignOutHeaders: () =>
      requests
        .filter((sent) => sent.route === 'POST /auth/sign-out')
        .map((sent) => sent.authorization),
    readSession: async () => ({
      token: app.environment.storage.getItem('secure.sessionToken'),
      user: (await app.reopenStore()).getValue(profileValue),
    }),
  };
}

const renderSignedIn = (path, scenario) =>
  renderWithServer(path, { seed: createSessionSeed(), ...scenario });

/** Opens sign-in at `now` on a phone that requested a code at 08:00. */
const renderAfterCodeRequest = (now) =>
  renderWithServer('/sign-in', {
    now: new Date(now),
    seed: (store) =>
      store.setValue(codeRequestValue, { email: user.email, sentAt: '2027-01-10T08:00:00Z' }),
  });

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

test('stores the address that the code was sent to', async () => {
  const app = await renderWithServer('/sign-in');

  await requestCode();

  expect((await app.reopenStore()).getValue(codeRequestValue).email).toBe(user.email);
});

test('asks for the code again after a restart', async () => {
  const app = await renderAfterCodeRequest('2027-01-10T08:09:00Z');

  await typeText('Six-digit code', '012345');

  expect(await app.readSession()).toEqual({ token, user });
});

test('keeps only the address once the code has expired', async () => {
  await renderAfterCodeRequest('2027-01-10T08:10:00Z');

  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(user.email);
});

test('forgets the code request at sign-in', async () => {
  const app = await renderAfterCodeRequest('2027-01-10T08:01:00Z');

  await typeText('Six-digit code', '012345');

  expect((await app.reopenStore()).getValue(codeRequestValue)).toBeNull();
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

test('finishes an offline sign-out when the connection returns', async () => {
  const routes = {
    'POST /auth/sign-out': jest.fn(respondEmpty).mockImplementationOnce(failRequest),
  };
  const app = await renderSignedIn('/account', { routes });
  await pressControl('Sign out');

  await advanceTime(60_000);

  expect(app.getSignOutHeaders()).toEqual([`Bearer ${token}`, `Bearer ${token}`]);
});

test('revokes a token that iOS kept after a reinstall', async () => {
  const app = await renderWithServer('/account', {
    seed: (_, { storage }) => storage.setItem('secure.sessionToken', token),
  });

  expect(app.getSignOutHeaders()).toEqual([`Bearer ${token}`]);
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
