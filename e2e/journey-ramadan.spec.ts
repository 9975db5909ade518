import { createLocalization } from '../apps/mobile/src/i18n';
import { disconnectApi } from './support/api';
import { expect, getEvents, openApp, test } from './support/app';

const { t } = createLocalization('bn', false);
/** 12 Ramadan 1448 in Dhaka, where sehri ends at 5:11 and iftar is at 17:59. */
const getInstant = (localTime) => `2027-02-20T${localTime}:00+06:00`;

test('a day of Ramadan in Dhaka, in Bangla and offline, from a fresh install', async ({ page }) => {
  const findButton = (name) =>
    page.getByRole('button', { name, exact: true }).filter({ visible: true }).first();
  const findText = (text) => page.getByText(text).filter({ visible: true }).first();
  const selectOption = (name) => page.getByRole('radio', { name }).click();
  const navigateBack = () => findButton(t('common.back')).click();
  const advanceClockTo = async (localTime) => {
    await page.clock.setSystemTime(getInstant(localTime));
    // The app notices a change of the system clock within a minute.
    await page.clock.fastForward('01:00');
  };

  await disconnectApi(page);
  await openApp(page, '/', { isFreshInstall: true, now: getInstant('04:10') });

  await test.step('onboarding ends on the countdown to the end of sehri', async () => {
    await selectOption('বাংলা');
    await findButton(t('common.continue')).click();
    await page.getByRole('searchbox').fill('ঢাকা');
    await findButton(/^ঢাকা/).click();
    await expect(findText(t('onboarding.calculationTitle'))).toBeVisible();
    await findButton(t('common.continue')).click();
    await findButton(t('alerts.checks.permission.action')).click();
    await expect(findText(t('ramadan.countdownTitles.beforeSehriEnd'))).toBeVisible();
  });

  await test.step('the iftar alert is scheduled without any setting', async () => {
    const listScheduledTimes = async () =>
      (await getEvents(page, 'scheduleNotification')).map(({ time }) => new Date(time));
    await expect.poll(listScheduledTimes).toContainEqual(new Date(getInstant('17:59')));
  });

  await test.step('the tracker records the fast', async () => {
    await findButton(t('home.shortcuts.ramadan')).click();
    await expect(findText('৫:১১')).toBeVisible();
    await findButton(t('ramadan.fastingToday')).click();
    await expect(findButton('১২ রমজান, রেখেছি')).toBeVisible();
  });

  await test.step('at noon, the zakat takes Bangla digits and bhori', async () => {
    await navigateBack();
    await advanceClockTo('13:30');
    await page.getByRole('tab', { name: t('common.tabs.tools') }).click();
    await findButton(t('tools.names.zakat')).click();
    await page.getByLabel(t('zakat.fields.cash')).fill('২,০০,০০০');
    await selectOption(/^ভরি/);
    await page.getByLabel(t('zakat.fields.silverPrice')).fill('২৫০০');
    await expect(page.getByRole('status')).toContainText('৫,০০০.০০');
  });

  await test.step('the prayer log records Fajr', async () => {
    await navigateBack();
    await findButton(t('tools.names.prayerLog')).click();
    const fajrCheckbox = page.getByRole('checkbox', { name: 'ফজর: আদায়' });
    await fajrCheckbox.click();
    await expect(fajrCheckbox).toBeChecked();
  });

  await test.step('the countdown ends in the announcement of iftar', async () => {
    await navigateBack();
    await findButton(t('tools.names.ramadan')).click();
    await advanceClockTo('17:55');
    await expect(findText(t('ramadan.countdownTitles.beforeIftar'))).toBeVisible();
    await page.clock.fastForward('03:00');
    await expect(findText(t('ramadan.iftarNow'))).toBeVisible();
  });

  await test.step('the iftar dua opens', async () => {
    await findButton(t('ramadan.iftarDua')).click();
    await expect(findText(/^পিপাসা দূর হলো/)).toBeVisible();
  });

  await test.step('at night, the routine records Taraweeh', async () => {
    await navigateBack();
    await advanceClockTo('21:30');
    await expect(findText(/^১৩ রমজান · /)).toBeVisible();
    await selectOption(t('ramadan.tabs.routine'));
    await page.getByRole('checkbox', { name: t('ramadan.routine.presets.taraweeh') }).click();
    await expect(findText('৭টির মধ্যে ১টি সম্পন্ন')).toBeVisible();
  });

  await test.step('the fast is still recorded after a restart', async () => {
    await page.reload();
    await expect(findButton('১২ রমজান, রেখেছি')).toBeVisible();
  });
});
