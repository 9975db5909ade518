import { createPrayerRecord } from '../apps/mobile/test/alert-fixtures';
import { prayerSettingsValue } from '../apps/mobile/src/store';
import { defineScreenshots } from './support/screenshots';

const path = '/alert-diagnostics';
const NO_EXACT_ALARMS = { deliveryStates: { exactAlarms: 'blocked' } };

defineScreenshots('alerts', [
  { name: 'ready', path },
  { name: 'upcoming', path: '/upcoming-alerts' },
  { name: 'ios', path, scenario: { options: { platform: 'ios', hasAzanSound: false } } },
  {
    name: 'problems',
    path,
    scenario: { options: { deliveryStates: { exactAlarms: 'blocked', battery: 'limited' } } },
  },
  {
    name: 'empty',
    path,
    scenario: {
      seed: (store) =>
        store.updateValue(prayerSettingsValue, { alerts: createPrayerRecord('off') }),
    },
  },
  { name: 'home-denied', path: '/', scenario: { options: { notificationPermission: 'blocked' } } },
  { name: 'home-inexact', path: '/', scenario: { options: NO_EXACT_ALARMS } },
  { name: 'home-failure', path: '/', scenario: { options: { isSchedulingFailing: true } } },
  { name: 'onboarding', path: '/onboarding/alerts', scenario: { isFreshInstall: true } },
  {
    name: 'onboarding-exact-alarms',
    path: '/onboarding/alerts',
    scenario: { isFreshInstall: true, options: NO_EXACT_ALARMS },
    prepare: ({ page, t }) =>
      page.getByRole('button', { name: t('alerts.checks.permission.action') }).click(),
  },
]);
