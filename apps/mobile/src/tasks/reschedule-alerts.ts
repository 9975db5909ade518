import {
  buildNotificationSchedule,
  listStaleNotificationIds,
  type ScheduleInput,
} from '../domain/notifications';
import { createLocalization } from '../i18n';
import type { Services } from '../services';
import type { NotificationScheduler, PendingNotification } from '../services/alerts';
import {
  getLanguage,
  hijriSettingsValue,
  languageValue,
  locationValue,
  openStoreReader,
  prayerSettingsValue,
  preAlertMinutesValue,
  ramadanAlertsValue,
  remindersTable,
  type StoreReader,
  zakatRecordsTable,
} from '../store';
import { createRunQueue } from './create-run-queue';
import { createNotificationRequest } from './notification-request';
import type { TaskContext } from './task-context';

/** The stored data that the schedule and its text depend on. */
export const SCHEDULE_DEPENDENCIES = [
  languageValue,
  locationValue,
  prayerSettingsValue,
  hijriSettingsValue,
  preAlertMinutesValue,
  ramadanAlertsValue,
  remindersTable,
  zakatRecordsTable,
];

/** Runs wait for each other, so that their native calls never interleave. */
const enqueueRun = createRunQueue<NotificationScheduler>();

function readScheduleInput({ services, store }: TaskContext<StoreReader>): ScheduleInput {
  return {
    now: services.clock.getNow(),
    platform: services.device.platform,
    deviceTimeZone: services.device.getTimeZone(),
    location: store.getValue(locationValue),
    prayerSettings: store.getValue(prayerSettingsValue),
    hijriSettings: store.getValue(hijriSettingsValue),
    preAlertMinutes: store.getValue(preAlertMinutesValue),
    ramadanAlerts: store.getValue(ramadanAlertsValue),
    reminders: store.getRows(remindersTable),
    zakatReminderDates: [...store.getRows(zakatRecordsTable).values()].flatMap(
      ({ reminderDate }) => reminderDate ?? [],
    ),
  };
}

async function applySchedule(context: TaskContext<StoreReader>): Promise<void> {
  const { notificationScheduler: scheduler, device } = context.services;
  const language = getLanguage(context.store, device);
  const localization = createLocalization(language, device.uses24HourClock());
  await scheduler.configureChannels(localization.t('alerts.channels', { returnObjects: true }));

  const isPermitted = (await scheduler.getPermission()) === 'granted';
  const pending = await scheduler.listPending();
  const input = readScheduleInput(context);
  const schedule = isPermitted ? buildNotificationSchedule(input) : [];
  const tz = input.location?.tz ?? input.deviceTimeZone;

  // Cancelling first keeps the count within the platform's limit.
  for (const id of listStaleNotificationIds(pending, schedule, input.now)) {
    await scheduler.cancel(id);
  }
  // Pending ones are scheduled again too: Android still lists a request whose alarm it has deleted.
  for (const notification of schedule) {
    await scheduler.schedule(createNotificationRequest(notification, localization, tz));
  }
}

/** Makes the pending notifications match the store. Rejects if the system refuses a request. */
export function rescheduleAlerts(context: TaskContext<StoreReader>): Promise<void> {
  return enqueueRun(context.services.notificationScheduler, () => applySchedule(context));
}

/** Reads the store only when its turn comes, so that it cannot undo a newer foreground run. */
export function rescheduleAlertsInBackground(services: Services): Promise<void> {
  return enqueueRun(services.notificationScheduler, async () =>
    applySchedule({ services, store: await openStoreReader(services) }),
  );
}

/** Waits for the runs in progress, so that it never lists half of a schedule. */
export function listPendingAlerts(
  scheduler: NotificationScheduler,
): Promise<PendingNotification[]> {
  return enqueueRun(scheduler, () => scheduler.listPending());
}
