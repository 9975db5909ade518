import { MAKKAH, OSLO, REYKJAVIK, TROMSO } from '../apps/mobile/test/locations';
import { PRAYERS } from '../apps/mobile/src/domain/prayer';
import { defineScreenshots, pressButton } from './support/screenshots';

const FRESH_INSTALL = { isFreshInstall: true };

const searchCity =
  (query) =>
  ({ page }) =>
    page.getByRole('searchbox').fill(query);

const submitMosqueTimes =
  (times) =>
  async ({ page, t }) => {
    for (const [index, prayer] of PRAYERS.entries())
      await page.getByRole('textbox', { name: t(`prayer.names.${prayer}`) }).fill(times[index]);
    await pressButton('prayer.match.submit')({ page, t });
  };

const waitForReading = ({ page, t }) =>
  page.getByText(t('qibla.starting')).waitFor({ state: 'hidden' });

defineScreenshots('onboarding', [
  { name: 'language', path: '/', scenario: FRESH_INSTALL },
  { name: 'location', path: '/onboarding/location', scenario: FRESH_INSTALL },
  {
    name: 'location-blocked',
    path: '/onboarding/location',
    scenario: { ...FRESH_INSTALL, options: { locationPermissionAnswer: 'blocked' } },
    prepare: pressButton('location.gps.action'),
  },
  {
    name: 'cities',
    path: '/onboarding/location',
    scenario: FRESH_INSTALL,
    prepare: searchCity('ma'),
  },
  {
    name: 'no-city',
    path: '/onboarding/location',
    scenario: FRESH_INSTALL,
    prepare: searchCity('bdfgklmnprst'),
  },
  {
    name: 'coordinates',
    path: '/onboarding/location',
    scenario: FRESH_INSTALL,
    prepare: pressButton('location.coordinates.title'),
  },
  {
    name: 'coordinates-time-zone',
    path: '/onboarding/location',
    scenario: FRESH_INSTALL,
    async prepare({ page, t }) {
      await pressButton('location.coordinates.title')({ page, t });
      await page.getByLabel(t('location.coordinates.lat.label')).fill('24.1');
      await page.getByLabel(t('location.coordinates.lon.label')).fill('88.7');
    },
  },
  {
    name: 'calculation',
    path: '/onboarding/location',
    scenario: FRESH_INSTALL,
    prepare: pressButton('location.gps.action'),
  },
]);

defineScreenshots('prayer', [
  { name: 'times', path: '/prayer-times' },
  {
    name: 'times-after-midnight',
    path: '/prayer-times?date=2027-06-21',
    scenario: { location: REYKJAVIK },
  },
  {
    name: 'times-end',
    path: '/prayer-times?date=2027-06-21',
    scenario: { location: REYKJAVIK },
    prepare: ({ page, t }) => page.getByText(t('prayer.match.title')).scrollIntoViewIfNeeded(),
  },
  { name: 'times-polar', path: '/prayer-times', scenario: { location: TROMSO } },
  { name: 'sheet', path: '/prayer-times', prepare: pressButton('prayer.next') },
  { name: 'timetable', path: '/timetable' },
  {
    name: 'timetable-estimated',
    path: '/timetable',
    scenario: { location: OSLO, now: '2027-06-25T12:00:00Z' },
  },
  { name: 'match', path: '/match-mosque' },
  {
    name: 'match-result',
    path: '/match-mosque',
    prepare: submitMosqueTimes(['5:23', '12:09', '3:53', '5:32', '6:49']),
  },
  {
    name: 'match-congregation',
    path: '/match-mosque',
    prepare: submitMosqueTimes(['6:00', '1:30', '4:15', '5:35', '7:30']),
  },
]);

defineScreenshots('qibla', [
  { name: 'turn', path: '/qibla', prepare: waitForReading },
  {
    name: 'aligned',
    path: '/qibla',
    scenario: { options: { magneticHeading: 278 } },
    prepare: waitForReading,
  },
  {
    name: 'calibrate',
    path: '/qibla',
    scenario: { options: { fieldMicrotesla: 90 } },
    prepare: waitForReading,
  },
  { name: 'near-kaaba', path: '/qibla', scenario: { location: MAKKAH }, prepare: waitForReading },
  { name: 'no-compass', path: '/qibla', scenario: { options: { hasCompass: false } } },
  { name: 'location-needed', path: '/qibla', scenario: { location: null } },
]);
