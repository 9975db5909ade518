import { MAX_FAILED_ATTEMPTS } from '../apps/mobile/src/domain/wellbeing';
import { ALL_PERMISSIONS, seedPin, seedRules } from '../apps/mobile/test/wellbeing';
import { defineScreenshots } from './support/screenshots';

const scenario = {
  options: {
    wellbeingPermissions: ALL_PERMISSIONS,
    wellbeingLastOffMs: Date.parse('2027-01-08T21:15:00+06:00'),
  },
  async seed(store, environment) {
    await seedPin(environment);
    seedRules(store, [
      { type: 'adult' },
      { type: 'app', value: 'com.zhiliaoapp.musically' },
      { type: 'domain', value: 'example.com' },
      { type: 'domain', value: 'news.example.org', enabled: false },
      { type: 'dailyLimit', value: 'com.google.android.youtube', dailyLimitMinutes: 45 },
    ]);
  },
};

const waitForApps = ({ page }) => page.getByText('YouTube').first().waitFor();

async function enterWrongPins({ page, t }, attemptCount) {
  await page.getByRole('switch', { name: 'example.com' }).click();
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await page.getByLabel(t('wellbeing.pin.labels.pin'), { exact: true }).fill('1111');
    await page.getByRole('button', { name: t('common.continue') }).click();
    const attempts = MAX_FAILED_ATTEMPTS - 1 - attempt;
    const message =
      attempts > 0
        ? t('wellbeing.pin.wrong', { attempts })
        : t('wellbeing.pin.locked', { minutes: 5 });
    await page.getByText(message).waitFor();
  }
}

/** Returns a `prepare` that presses the buttons with the texts of `keys`, in order. */
function createButtonPresses(...keys) {
  return async ({ page, t }) => {
    for (const key of keys) await page.getByRole('button', { name: t(key) }).click();
  };
}

async function createPin({ page, t }) {
  await page.getByRole('button', { name: t('wellbeing.pin.titles.create') }).click();
  await page.getByLabel(t('wellbeing.pin.labels.newPin')).fill('2580');
  await page.getByLabel(t('wellbeing.pin.labels.repeatedPin')).fill('2580');
  await page.getByRole('button', { name: t('common.continue') }).click();
  await page.getByText(t('wellbeing.pin.recoverySaved')).waitFor();
}

defineScreenshots('wellbeing', [
  {
    name: 'overview',
    path: '/wellbeing',
    scenario,
    prepare: ({ page }) => page.getByRole('radio').first().waitFor(),
  },
  {
    name: 'overview-end',
    path: '/wellbeing',
    scenario,
    async prepare({ page, t }) {
      await waitForApps({ page });
      await page.getByText(t('wellbeing.protection.turnOff')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'usage',
    path: '/wellbeing',
    scenario,
    async prepare({ page, t }) {
      await page.getByText(t('wellbeing.screenTime.showAll')).click();
      await page.getByText('Chrome').waitFor();
    },
  },
  { name: 'first-visit', path: '/wellbeing' },
  { name: 'error', path: '/wellbeing', scenario: { options: { wellbeingFails: true } } },
  { name: 'ios', path: '/wellbeing', scenario: { options: { platform: 'ios' } } },
  { name: 'consent', path: '/wellbeing/consent?permission=accessibility' },
  { name: 'consent-granted', path: '/wellbeing/consent?permission=usage', scenario },
  { name: 'apps', path: '/wellbeing/apps', scenario, prepare: waitForApps },
  { name: 'limits', path: '/wellbeing/limits', scenario, prepare: waitForApps },
  {
    name: 'limit-sheet',
    path: '/wellbeing/limits',
    scenario,
    prepare: ({ page }) => page.getByText('YouTube').click(),
  },
  { name: 'websites', path: '/wellbeing/websites', scenario },
  { name: 'websites-empty', path: '/wellbeing/websites' },
  {
    name: 'auto-silent-on',
    path: '/wellbeing/auto-silent',
    scenario,
    prepare: ({ page }) => page.getByRole('switch').click(),
  },
  {
    name: 'apps-without-protection',
    path: '/wellbeing/apps',
    scenario: { seed: (store) => seedRules(store, [{ type: 'socialMedia' }]) },
    prepare: ({ page }) => page.getByText('Chrome').waitFor(),
  },
  { name: 'auto-silent', path: '/wellbeing/auto-silent' },
  {
    name: 'wrong-pin',
    path: '/wellbeing/websites',
    scenario,
    prepare: (context) => enterWrongPins(context, 1),
  },
  {
    name: 'locked-pin',
    path: '/wellbeing/websites',
    scenario,
    prepare: (context) => enterWrongPins(context, MAX_FAILED_ATTEMPTS),
  },
  {
    name: 'new-pin',
    path: '/wellbeing',
    prepare: createButtonPresses('wellbeing.pin.titles.create'),
  },
  {
    name: 'forgotten-pin',
    path: '/wellbeing',
    scenario,
    prepare: createButtonPresses('wellbeing.pin.change', 'wellbeing.pin.forgot'),
  },
  { name: 'recovery-code', path: '/wellbeing', prepare: createPin },
]);
