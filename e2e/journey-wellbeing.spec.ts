import { expect, getEvents, openApp, test } from './support/app';

const PIN = '2580';
const PARENT_POLICY = {
  blockedPackages: ['com.zhiliaoapp.musically'],
  blockedDomains: ['example.com'],
  blocksAdultContent: true,
  dailyLimitMinutes: { 'com.google.android.youtube': 60 },
  // Asr is at 15:53 in Dhaka, and the default silence lasts 20 minutes.
  silentPeriods: expect.arrayContaining([
    { startMs: Date.parse('2027-01-10T15:53+06:00'), endMs: Date.parse('2027-01-10T16:13+06:00') },
  ]),
};

async function pressButtons(page, ...names) {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}

const toggleSwitch = (page, name) => page.getByRole('switch', { name }).click();
const openTab = (page, name) => page.getByRole('tab', { name }).click();
const getPolicy = async (page) => (await getEvents(page, 'wellbeingPolicy')).at(-1);

async function submitPin(page, pin = PIN) {
  await page.getByLabel('PIN', { exact: true }).fill(pin);
  await pressButtons(page, 'Continue');
}

function grantPermission(page, actionName) {
  return pressButtons(page, actionName, 'I agree, open Settings', 'Done');
}

test('a child cannot undo a parent’s limits by guessing, restarting or restoring a backup', async ({
  page,
}) => {
  await test.step('a backup is saved before there are any rules', async () => {
    await openApp(page, '/', { isFreshInstall: true });
    await pressButtons(page, 'Continue', 'Use my location');
    await page.getByRole('heading', { name: 'Today’s prayer times' }).waitFor();
    await pressButtons(page, 'Continue', 'Not now');
    await pressButtons(page, 'Settings', /^Backup/, /^Save a backup/, 'Back', 'Back');
  });

  await test.step('the parent grants the permissions, and the first rule sets the PIN', async () => {
    await openTab(page, 'Tools');
    await pressButtons(page, /^Wellbeing/);
    await grantPermission(page, 'Turn protection on');
    await grantPermission(page, 'Allow usage access');
    await toggleSwitch(page, 'Adult content filter');
    await page.getByLabel('New PIN').fill(PIN);
    await page.getByLabel('Repeat it').fill(PIN);
    await pressButtons(page, 'Continue', 'I have written it down');
  });

  await test.step('the parent adds an app, a website, a daily limit and auto-silent', async () => {
    await pressButtons(page, /^Blocked apps/);
    await toggleSwitch(page, 'TikTok');
    await pressButtons(page, 'Save');
    await submitPin(page);
    await pressButtons(page, /^Blocked websites/);
    await page.getByLabel('Website or link').fill('https://www.example.com/videos');
    await pressButtons(page, 'Block this website');
    await submitPin(page);
    await pressButtons(page, 'Back', /^Daily limits/, /^YouTube/);
    await page.getByRole('radio', { name: '1 h' }).click();
    await pressButtons(page, 'Save');
    await submitPin(page);
    await pressButtons(page, 'Back', /^Silent during prayer/);
    await grantPermission(page, 'Allow Do Not Disturb access');
    await toggleSwitch(page, /^Turn on Do Not Disturb/);
    await pressButtons(page, 'Save');
    await submitPin(page);

    await expect.poll(() => getPolicy(page)).toMatchObject(PARENT_POLICY);
  });

  await test.step('five wrong PINs start a lock, which a restart does not end', async () => {
    await pressButtons(page, 'Turn protection off');
    for (const remainingCount of [4, 3, 2, 1]) {
      await submitPin(page, '0000');
      await page.getByText(`Tries left: ${remainingCount}.`).waitFor();
    }
    await submitPin(page, '0000');
    await expect(page.getByRole('alert')).toContainText('Too many wrong tries');

    await page.goto('/wellbeing');
    await toggleSwitch(page, 'Adult content filter');
    await expect(page.getByRole('alert')).toContainText('Too many wrong tries');
    await expect(page.getByLabel('PIN', { exact: true })).toBeHidden();
  });

  await test.step('restoring the backup with its settings changes no rule', async () => {
    await pressButtons(page, 'Close', 'Back', 'Settings', /^Backup/, /^Restore a backup/);
    await toggleSwitch(page, /^Replace my settings/);
    await pressButtons(page, 'Restore');
    await page.getByText('Your backup is restored.').waitFor();
    await page.goto('/wellbeing');

    await expect.poll(() => getPolicy(page)).toMatchObject(PARENT_POLICY);
  });

  await test.step('after five minutes the parent’s PIN works again', async () => {
    await pressButtons(page, 'Turn protection off');
    await page.clock.fastForward('05:00');
    await submitPin(page);

    await expect(page.getByText('Protection is off')).toBeVisible();
  });
});
