import { createFakeNotificationScheduler } from '../../dev/fakes/alerts/notification-scheduler';
import { createFakeStoreDatabase } from '../../dev/fakes/core/store-database';
import { createPrayerRecord, createReminder, EMPTY_ZAKAT_RECORD } from '../../test/alert-fixtures';
import { createPhone, failingErrorReporter, openEnvironmentStore } from '../../test/scenario';
import { createLocalization } from '../i18n';
import {
  languageValue,
  prayerSettingsValue,
  preAlertMinutesValue,
  remindersTable,
  zakatRecordsTable,
} from '../store';
import { rescheduleAlerts, rescheduleAlertsInBackground } from './reschedule-alerts';
import { sendTestAlert } from './send-test-alert';

async function createContext(scenario) {
  const { environment, now } = await createPhone(scenario);
  const store = await openEnvironmentStore(environment);
  const scheduler = createFakeNotificationScheduler(environment);
  const services = {
    notificationScheduler: scheduler,
    storeDatabase: createFakeStoreDatabase(environment),
    errorReporter: failingErrorReporter,
    clock: { getNow: () => now },
    device: { platform: 'android', getTimeZone: () => 'Asia/Dhaka', uses24HourClock: () => false },
  };
  return {
    services,
    store,
    environment,
    scheduler,
    setNow: (instant) => now.setTime(Date.parse(instant)),
    findPending: async (id) => (await scheduler.listPending()).find((request) => request.id === id),
    turnAlertsOff: () =>
      store.updateValue(prayerSettingsValue, { alerts: createPrayerRecord('off') }),
  };
}

test('a second run leaves the same notifications', async () => {
  const context = await createContext();
  await rescheduleAlerts(context);
  const expectedRequests = await context.scheduler.listPending();

  await rescheduleAlerts(context);

  expect(expectedRequests).toHaveLength(36);
  expect(await context.scheduler.listPending()).toEqual(expectedRequests);
});

test('a run that starts during another one leaves only its own schedule', async () => {
  const context = await createContext();
  const { schedule } = context.scheduler;
  let secondRun;
  context.scheduler.schedule = (request) => {
    context.turnAlertsOff();
    secondRun ??= rescheduleAlerts(context);
    return schedule(request);
  };

  await rescheduleAlerts(context);
  await secondRun;

  expect(await context.scheduler.listPending()).toEqual([]);
});

test('a failed run rejects and does not block the next one', async () => {
  const context = await createContext({ options: { isSchedulingFailing: true } });
  await expect(rescheduleAlerts(context)).rejects.toThrow('simulated scheduling failure');
  context.environment.setOption('isSchedulingFailing', false);

  await rescheduleAlerts(context);

  expect(await context.scheduler.listPending()).toHaveLength(36);
});

test('a background run schedules from the stored settings', async () => {
  const context = await createContext({ language: 'tr' });

  await rescheduleAlertsInBackground(context.services);

  expect((await context.findPending('asr/2027-01-10')).title).toBe('İkindi vakti');
});

test('nothing is scheduled without permission', async () => {
  const context = await createContext({ options: { notificationPermission: 'denied' } });

  await rescheduleAlerts(context);

  expect(await context.scheduler.listPending()).toEqual([]);
});

// Asr is at 15:53.
test.each([
  ['16:20', true],
  ['17:00', false],
])('at %s an undelivered Asr alert is kept: %s', async (localTime, isKept) => {
  const context = await createContext();
  await rescheduleAlerts(context);
  context.setNow(`2027-01-10T${localTime}:00+06:00`);

  await rescheduleAlerts(context);

  expect((await context.findPending('asr/2027-01-10')) !== undefined).toBe(isKept);
});

test('a pending test alert is kept', async () => {
  const context = await createContext();
  await sendTestAlert(context.services, createLocalization('en', false));

  await rescheduleAlerts(context);

  expect(await context.findPending('test')).toMatchObject({ channel: 'azan' });
});

test('a change of language replaces the text', async () => {
  const context = await createContext();
  await rescheduleAlerts(context);
  context.store.setValue(languageValue, 'bn');

  await rescheduleAlerts(context);

  expect((await context.findPending('asr/2027-01-10')).body).toBe('ওয়াক্ত শুরু বিকাল ৩:৫৩');
});

test.each([
  ['dhuhr/2027-02-19', 'Time for Jumu‘ah', '/prayer-times'],
  ['preAlert/fajr/2027-02-20', 'Fajr in 15 min', '/prayer-times'],
  ['sehriEnd/2027-02-20', 'Sehri ends in 10 min', '/ramadan'],
  ['maghrib/2027-02-20', 'Time for iftar and Maghrib', '/ramadan'],
  ['reminder/durood/2027-02-20', 'Durood', '/tasbih'],
  ['reminder/custom/2027-02-20', '{{time}} <b>', '/reminders'],
  ['zakat/2027-02-21', 'Time to work out your zakat', '/zakat/records'],
  ['renewal', 'Open the app to keep your alerts', '/'],
])('%s has the title "%s" and opens %s', async (id, title, route) => {
  const context = await createContext({ now: '2027-02-19T00:00:00+06:00' });
  const { store } = context;
  store.updateValue(preAlertMinutesValue, { fajr: 15 });
  store.setRow(remindersTable, 'durood', createReminder());
  store.setRow(remindersTable, 'custom', createReminder({ kind: 'custom', label: '{{time}} <b>' }));
  store.setRow(zakatRecordsTable, 'id', { ...EMPTY_ZAKAT_RECORD, reminderDate: '2027-02-21' });

  await rescheduleAlerts(context);

  expect(await context.findPending(id)).toMatchObject({ title, route });
});

test('a sehri alert on the moon-dependent day says that it may be Eid', async () => {
  const context = await createContext({ now: '2027-03-09T12:00:00+06:00' });

  await rescheduleAlerts(context);

  expect((await context.findPending('sehriEnd/2027-03-10')).body).toContain('today is Eid');
});
