import {
  API_URL,
  callApi,
  completeSignIn,
  createMember,
  disconnectApi,
  readCode,
} from './support/api';
import { expect, openApp, test } from './support/app';

test('a guest signs in, returns to Settings and stays signed in after a restart', async ({
  page,
}) => {
  await openApp(page, '/settings');
  await page.getByRole('button', { name: /^Sign in/ }).click();

  const email = await completeSignIn(page);
  await expect(page).toHaveURL(/\/settings$/);
  await page.reload();

  await expect(page.getByRole('button', { name: `Test Member, ${email}` })).toBeVisible();
});

test('sign-in without a connection shows a toast', async ({ page }) => {
  await disconnectApi(page);
  await openApp(page, '/sign-in');

  await page.getByRole('textbox', { name: 'Email address' }).fill('member@example.com');
  await page.getByRole('button', { name: 'Send code' }).click();

  await expect(page.getByRole('status')).toContainText('No connection');
});

test('signing out revokes the session on the server', async ({ page }) => {
  const member = await createMember();
  await openApp(page, '/account', { seed: member.seed });

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByText('Sign in to continue')).toBeVisible();
  await expect.poll(() => member.call('GET', '/me').catch(String)).toContain('401');
});

test('an offline sign-out revokes the session at the next start', async ({ page }) => {
  const member = await createMember();
  const reconnectApi = await disconnectApi(page);
  await openApp(page, '/account', { seed: member.seed });
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Sign in to continue')).toBeVisible();

  await reconnectApi();
  await page.reload();

  await expect.poll(() => member.call('GET', '/me').catch(String)).toContain('401');
});

test('a revoked session signs the app out', async ({ page }) => {
  const member = await createMember();
  await callApi('POST', '/auth/sign-out', { token: member.token });

  await openApp(page, '/account', { seed: member.seed });

  await expect(page.getByText('Sign in to continue')).toBeVisible();
});

test('a member deletes the account in the app', async ({ page }) => {
  const member = await createMember();
  await openApp(page, '/account', { seed: member.seed });

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expect(member.call('GET', '/me')).rejects.toThrow('401');
});

test('a member deletes the account on the web page', async ({ page }) => {
  const member = await createMember();
  await page.goto(`${API_URL}/delete-account`);

  await page.getByLabel('Email address').fill(member.user.email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByLabel('Code sent to');
  await codeField.waitFor();
  await codeField.fill(await readCode(member.user.email));
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expect(member.call('GET', '/me')).rejects.toThrow('401');
});
