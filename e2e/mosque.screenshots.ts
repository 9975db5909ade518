import { DHAKA, ISTANBUL, TROMSO } from '../apps/mobile/test/locations';
import { API_URL, disconnectApi } from './support/api';
import { defineScreenshots } from './support/screenshots';

const path = '/mosques';
const waitForList = ({ page }) =>
  page

    .getByRole('button', { name: /Mosque|Camii/ })
    .first()
    .waitFor();

defineScreenshots('mosque', [
  {
    name: 'results',
    path,
    scenario: { location: { ...DHAKA, source: 'gps' }, options: { locationPermission: 'granted' } },
    async prepare(context) {
      await context.page.getByText(context.t('mosque.nearYou')).waitFor();
      await waitForList(context);
    },
  },
  { name: 'manual-city', path, scenario: { location: ISTANBUL }, prepare: waitForList },
  { name: 'list-only', path, scenario: { options: { hasMapTiles: false } }, prepare: waitForList },
  {
    name: 'detail',
    path,
    async prepare({ page, t }) {
      await page.getByRole('button', { name: /Dhaka University/ }).click();
      await page.getByText(t('mosque.openInMaps')).waitFor();
    },
  },
  {
    name: 'cached',
    path,
    async prepare({ page, t }) {
      await waitForList({ page });
      await disconnectApi(page);
      await page.getByRole('radio').nth(1).click();
      await page.getByText(t('mosque.cached')).waitFor();
    },
  },
  {
    name: 'empty',
    path,
    scenario: { location: TROMSO },
    prepare: ({ page, t }) => page.getByText(t('mosque.empty.message')).waitFor(),
  },
  {
    name: 'uncovered',
    path,
    scenario: { location: TROMSO },
    async prepare({ page, t }) {
      await page.getByRole('radio').last().click();
      await page.getByText(t('mosque.empty.uncovered')).waitFor();
    },
  },
  {
    name: 'loading',
    path,
    scenario: async ({ page }) => void (await page.route(`${API_URL}/**`, () => undefined)),
  },
  {
    name: 'offline',
    path,
    scenario: async ({ page }) => void (await disconnectApi(page)),
    prepare: ({ page, t }) => page.getByText(t('mosque.offline')).waitFor(),
  },
  { name: 'location-needed', path, scenario: { location: null } },
]);
