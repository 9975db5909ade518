import { randomUUID } from 'node:crypto';
import { createSessionSeed } from '../../apps/mobile/test/session';
import { API_URL } from './api-url';

export { API_URL };

/** Calls the server and returns the JSON body. Throws unless the status is 2xx. */
export async function callApi(method, path, { body, token, headers } = {}) {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      ...(body && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : undefined;
}

export function generateEmail() {
  return `member-${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns the `{ to, subject, body }` of each email to the address, oldest first. */
function listMail(email) {
  return callApi('GET', `/dev/mail?${new URLSearchParams({ to: email })}`);
}

export async function readCode(email) {
  const messages = await listMail(email);
  return /\b\d{6}\b/.exec(messages.at(-1).body)[0];
}

/**
 * Signs a new member in through the API. `call(method, path, body?, headers?)` acts as that member,
 * and `openApp(page, path, { seed: member.seed })` starts the app signed in.
 */
export async function createMember({ displayName = 'Test Member', email = generateEmail() } = {}) {
  await callApi('POST', '/auth/request-code', { body: { email } });
  const code = await readCode(email);
  const { token } = await callApi('POST', '/auth/verify-code', { body: { email, code } });
  const call = (method, path, body, headers) => callApi(method, path, { body, token, headers });
  const user = await call('PATCH', '/me', { displayName });
  return { user, token, call, seed: createSessionSeed({ token, user }) };
}

export async function createOperator() {
  const email = generateEmail();
  await callApi('POST', `/dev/operators?${new URLSearchParams({ email })}`);
  return createMember({ displayName: 'Test Operator', email });
}

/** Completes the open sign-in screen, in English, as a new member. Returns the address. */
export async function completeSignIn(page, { displayName = 'Test Member' } = {}) {
  const email = generateEmail();
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByRole('textbox', { name: 'Six-digit code' });
  await codeField.waitFor();
  await codeField.fill(await readCode(email));
  await page.getByRole('textbox', { name: 'Your name' }).fill(displayName);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByText('You’re signed in').waitFor();
  return email;
}

/** Makes every request of the page to the server fail. Returns a function that undoes it. */
export async function disconnectApi(page) {
  const abortRequest = (route) => route.abort('internetdisconnected');
  await page.route(`${API_URL}/**`, abortRequest);
  return () => page.unroute(`${API_URL}/**`, abortRequest);
}

/** Runs `action`, whose request to `url` reaches the server but gets no response. */
export async function loseNextResponse(page, url, action) {
  const failure = page.waitForEvent('requestfailed', (request) => request.method() === 'POST');
  await page.route(
    url,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await action();
  await failure;
}
