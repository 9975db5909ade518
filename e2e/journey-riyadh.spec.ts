import { createLocalization } from '../apps/mobile/src/i18n';
import { disconnectApi } from './support/api';
import { expect, getEvents, openApp, test } from './support/app';

const { t } = createLocalization('ar', false);

/** The server judges a subscription by the real clock, so the journey takes place tomorrow. */
const DATE = new Date(Date.now() + 86_400_000).toISOString().slice(0, 10);
const getInstant = (time) => `${DATE}T${time}:00+03:00`;

test('a day in Riyadh, in Arabic: prayer times, Qibla, reading, listening and Premium', async ({
  page,
}) => {
  test.slow();
  const getButton = (name) => page.getByRole('button', { name });
  const goBack = () => page.getByRole('button', { name: t('common.back'), exact: true }).click();
  const openTab = (tab) => page.getByRole('tab', { name: t(`common.tabs.${tab}`) }).click();
  const advanceClockTo = async (time) =>
    page.clock.fastForward(Date.parse(getInstant(time)) - (await page.evaluate(() => Date.now())));
  const player = page.getByRole('toolbar', { name: t('recitation.player') });

  await test.step('onboarding, before dawn', async () => {
    const options = { timeZone: 'Asia/Riyadh' };
    await openApp(page, '/', { isFreshInstall: true, now: getInstant('03:00'), options });
    await page.getByRole('radio', { name: 'العربية' }).click();
    await getButton(t('common.continue')).click();
    await page.getByRole('searchbox').fill('الرياض');
    await getButton(/^الرياض/)
      .first()
      .click();
    await expect(getButton(/أم القرى/)).toBeVisible();
    await getButton(t('common.continue')).click();
    await getButton(t('alerts.onboarding.skip')).click();
    await expect(page.getByText(t('home.countdownTitles.fajr'))).toBeVisible();
  });

  await test.step('prayer times and Qibla, after noon', async () => {
    await advanceClockTo('13:00');
    await expect(page.getByText(t('home.countdownTitles.asr'))).toBeVisible();
    await getButton(new RegExp(`^${t('prayer.title')}:`)).click();
    await expect(page.getByRole('heading', { name: t('prayer.title') })).toBeVisible();
    await goBack();
    await getButton(t('qibla.title')).first().click();
    // The great-circle bearing from Riyadh is about 244 degrees.
    await expect(page.getByText(/^٢٤[٣٤]٫[٠-٩]°$/)).toBeVisible();
    await goBack();
  });

  await test.step('reading, bookmarking and listening', async () => {
    await openTab('quran');
    await page.getByRole('searchbox').fill('الإخلاص آية ٢');
    await getButton(/^الإخلاص ١١٢:٢/).click();
    await getButton(t('quran.bookmarks.add', { reference: '١١٢:٢' })).click();
    await getButton(t('quran.reader.playAyah', { reference: '١١٢:٢' })).click();
    await getButton(t('recitation.pause')).click();
    await expect(player).toContainText('الإخلاص');
  });

  await test.step('buying Premium for a reciter, and downloading a surah', async () => {
    await getButton(t('recitation.options')).click();
    await getButton(new RegExp(`^${t('recitation.reciter')}`)).click();
    await page.getByRole('radio', { name: t('recitation.premium') }).click();
    await getButton(t('billing.plans.year.subscribe', { price: '$14.99' })).click();
    await getButton(t('billing.benefits.downloads.title')).click();
    await getButton(t('recitation.downloads.download', { name: 'الفاتحة' })).click();
    await expect(page.getByText(t('recitation.downloads.downloaded'))).toBeVisible();
  });

  await test.step('offline at night, after a restart', async () => {
    await advanceClockTo('22:00');
    await disconnectApi(page);
    await page.goto('/');
    await expect(page.getByText(t('home.countdownTitles.fajr'))).toBeVisible();
    await openTab('quran');
    await page.getByRole('radio', { name: t('quran.lists.bookmark') }).click();
    await expect(getButton(/^الإخلاص ١١٢:٢/)).toBeVisible();
    await page.getByRole('radio', { name: t('quran.lists.surah') }).click();
    await getButton(/^الفاتحة/).click();
    await getButton(t('quran.reader.playAyah', { reference: '١:١' })).click();
    await expect(player).toContainText(/الفاتحة، [٢-٧]/);
    expect((await getEvents(page, 'playAudio'))[0].uri).toContain(
      'stored-recordings/test-tones-low',
    );
  });
});
