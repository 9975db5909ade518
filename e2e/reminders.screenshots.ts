import { remindersTable } from '../apps/mobile/src/store';
import { createReminder } from '../apps/mobile/test/alert-fixtures';
import { defineScreenshots } from './support/screenshots';

const LABELS = {
  en: ['Tahajjud', 'Read Surah al-Kahf with the children before leaving'],
  bn: ['তাহাজ্জুদ', 'বের হওয়ার আগে বাচ্চাদের নিয়ে সূরা কাহফ পড়া'],
  ar: ['التهجد', 'قراءة سورة الكهف مع الأولاد قبل الخروج'],
  tr: ['Teheccüd', 'Evden çıkmadan önce çocuklarla Kehf suresini oku'],
};

function createScenario({ language }) {
  const [shortLabel, longLabel] = LABELS[language];
  const reminders = {
    durood: { days: [1, 4, 5] },
    tahajjud: {
      kind: 'custom',
      label: shortLabel,
      timing: { type: 'prayer', anchor: 'fajr', offsetMinutes: -45 },
      isAlarm: true,
    },
    kahf: {
      kind: 'custom',
      label: longLabel,
      timing: { type: 'prayer', anchor: 'dhuhr', offsetMinutes: -90 },
      days: [5],
      enabled: false,
    },
  };
  return {
    seed(store) {
      for (const [id, reminder] of Object.entries(reminders)) {
        store.setRow(remindersTable, id, createReminder(reminder));
      }
    },
  };
}

defineScreenshots('reminders', [
  { name: 'empty', path: '/reminders' },
  { name: 'list', path: '/reminders', scenario: createScenario },
  { name: 'new', path: '/reminders/new' },
  { name: 'edit', path: '/reminders/tahajjud', scenario: createScenario },
  {
    name: 'weekdays',
    path: '/reminders/durood',
    scenario: createScenario,
    prepare: ({ page }) => page.getByRole('switch').scrollIntoViewIfNeeded(),
  },
  { name: 'not-found', path: '/reminders/deleted' },
  {
    name: 'invalid',
    path: '/reminders/new',
    async prepare({ page, t }) {
      await page.getByRole('radio', { name: t('reminders.kinds.custom') }).click();
      await page.getByRole('button', { name: t('common.save') }).click();
    },
  },
]);
