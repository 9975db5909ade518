import { defineScreenshots } from './support/screenshots';

defineScreenshots('settings', [
  { name: 'overview', path: '/settings' },
  {
    name: 'language',
    path: '/settings',
    prepare: ({ page, t }) => page.getByRole('button', { name: t('settings.language') }).click(),
  },
  { name: 'calculation', path: '/settings/calculation' },
  { name: 'hijri', path: '/settings/hijri' },
  { name: 'sources', path: '/settings/sources' },
  { name: 'not-found', path: '/no-such-page' },
]);
