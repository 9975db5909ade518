import { createSessionSeed, TEST_SESSION } from '../apps/mobile/test/session';
import { API_URL, createMember, disconnectApi, generateEmail, readCode } from './support/api';
import { defineScreenshots } from './support/screenshots';

const signInMember = async () => ({ seed: (await createMember()).seed });

async function requestCode({ page, t }) {
  const email = generateEmail();
  await page.getByRole('textbox').fill(email);
  await page.getByRole('button', { name: t('account.email.send') }).click();
  await page.getByText(t('account.code.title')).waitFor();
  return readCode(email);
}

defineScreenshots('account', [
  { name: 'sign-in', path: '/sign-in' },
  {
    name: 'code',
    path: '/sign-in',
    async prepare({ page, t }) {
      const code = await requestCode({ page, t });
      await page.getByRole('textbox').fill(code.slice(0, 4));
    },
  },
  {
    name: 'incorrect-code',
    path: '/sign-in',
    async prepare({ page, t }) {
      const code = await requestCode({ page, t });
      await page.getByRole('textbox').fill(code === '000000' ? '000001' : '000000');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'name',
    path: '/sign-in',
    async prepare({ page, t }) {
      const code = await requestCode({ page, t });
      await page.getByRole('textbox').fill(code);
      await page.getByText(t('account.name.title')).waitFor();
    },
  },
  { name: 'guest', path: '/account' },
  { name: 'profile', path: '/account', scenario: signInMember },
  {
    name: 'suspended',
    path: '/account',
    async scenario({ page }) {
      await disconnectApi(page);
      const user = { ...TEST_SESSION.user, isSuspended: true };
      return { seed: createSessionSeed({ ...TEST_SESSION, user }) };
    },
  },
  { name: 'delete', path: '/account/delete', scenario: signInMember },
  {
    name: 'deleted',
    path: '/account/delete',
    scenario: signInMember,
    async prepare({ page, t }) {
      await page.getByRole('button', { name: t('account.deletion.action') }).click();
      await page.getByRole('alertdialog').getByText(t('common.delete'), { exact: true }).click();
      await page.getByText(t('account.deletion.doneTitle')).waitFor();
    },
  },
  ...Object.entries({ deletion: 'delete-account', privacy: 'privacy', terms: 'terms' }).map(
    ([name, pagePath]) => ({
      name: `web-${name}`,
      path: '/account',
      prepare: ({ page, language }) => page.goto(`${API_URL}/${pagePath}?lang=${language}`),
    }),
  ),
]);
