import { OSLO } from '../apps/mobile/test/locations';
import { defineScreenshots } from './support/screenshots';

defineScreenshots('settings', [
  { name: 'overview', path: '/settings' },
  {
    name: 'overview-end',
    path: '/settings',
    prepare: ({ page }) => page.getByRole('link').last().scrollIntoViewIfNeeded(),
  },
  {
    name: 'language',
    path: '/settings',
    prepare: ({ page, t }) => page.getByRole('button', { name: t('settings.language') }).click(),
  },
  { name: 'calculation', path: '/settings/calculation' },
  {
    name: 'calculation-end',
    path: '/settings/calculation',
    prepare: ({ page }) => page.getByRole('button').last().scrollIntoViewIfNeeded(),
  },
  {
    name: 'calculation-high-latitude',
    path: '/settings/calculation',
    scenario: { location: OSLO },
  },
  {
    name: 'methods',
    path: '/settings/calculation',
    prepare: ({ page, t }) =>
      page.getByRole('button', { name: t('prayer.calculation.method') }).click(),
  },
  { name: 'location', path: '/settings/location' },
  { name: 'hijri', path: '/settings/hijri' },
  { name: 'sources', path: '/settings/sources' },
  { name: 'not-found', path: '/no-such-page' },
]);
