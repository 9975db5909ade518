import type { HijriSettings } from '../hijri';
import { findRamadanDay } from '../ramadan';
import {
  createWeekCalendar,
  listReminderTimes,
  type Reminder,
  type WeekCalendar,
  type WeekCalendarInput,
} from '../reminders';
import { convertToInstant, DAY_MS, type IsoDate } from '../time';
import type { PreAlertMinutes, RamadanAlerts } from './alert-settings';
import { planDayNotifications } from './day-notifications';
import type { NotificationSubject, PlannedNotification } from './planned-notification';

const HORIZON_MS = 7 * DAY_MS;
const ZAKAT_REMINDER_TIME = { hour: 9, minute: 0 };

/**
 * iOS keeps at most 64 pending notifications, and the test alert needs one of them. Android throws
 * beyond 500 alarms an app, and auto-silent sets alarms too.
 */
const SCHEDULE_LIMITS = { ios: 63, android: 250 };

const PRIORITY_KINDS: NotificationSubject['kind'][] = ['prayer', 'sehriWake', 'sehriEnd', 'iftar'];

export interface ScheduleInput extends WeekCalendarInput {
  platform: keyof typeof SCHEDULE_LIMITS;
  hijriSettings: HijriSettings;
  preAlertMinutes: PreAlertMinutes;
  ramadanAlerts: RamadanAlerts;
  reminders: ReadonlyMap<string, Reminder>;
  zakatReminderDates: IsoDate[];
}

function planReminders(
  { reminders }: ScheduleInput,
  calendar: WeekCalendar,
): PlannedNotification[] {
  return [...reminders]
    .filter(([, reminder]) => reminder.enabled)
    .flatMap(([reminderId, reminder]) =>
      listReminderTimes(reminder, calendar).map(({ date, time }) => ({
        id: `reminder/${reminderId}/${date}`,
        time,
        channel: reminder.isAlarm ? 'alarm' : 'reminder',
        subject: { kind: reminder.kind, label: reminder.label },
      })),
    );
}

function planZakatReminders(input: ScheduleInput, calendar: WeekCalendar): PlannedNotification[] {
  return calendar.dates
    .filter((date) => input.zakatReminderDates.includes(date))
    .map((date) => ({
      id: `zakat/${date}`,
      time: convertToInstant(date, ZAKAT_REMINDER_TIME, calendar.deviceTimeZone),
      channel: 'reminder',
      subject: { kind: 'zakat' },
    }));
}

function compareTimes(first: PlannedNotification, second: PlannedNotification): number {
  return first.time.getTime() - second.time.getTime();
}

/** Keeps the priority kinds, and then the soonest of the others. */
function limitSchedule(notifications: PlannedNotification[], limit: number): PlannedNotification[] {
  const hasPriority = ({ subject }: PlannedNotification): boolean =>
    PRIORITY_KINDS.includes(subject.kind);
  return [
    ...notifications.filter(hasPriority),
    ...notifications.filter((notification) => !hasPriority(notification)).sort(compareTimes),
  ].slice(0, limit);
}

/**
 * Returns every local notification of the 7 days after `input.now`, in order. Unless there is
 * none, the last one asks the user to open the app, which renews the schedule.
 */
export function buildNotificationSchedule(input: ScheduleInput): PlannedNotification[] {
  const calendar = createWeekCalendar(input);
  const startMs = input.now.getTime();
  const endMs = startMs + HORIZON_MS;

  const notifications = [
    ...calendar.prayerDays.flatMap((day) =>
      planDayNotifications(day, findRamadanDay(day.date, input.hijriSettings), input),
    ),
    ...planReminders(input, calendar),
    ...planZakatReminders(input, calendar),
  ].filter(({ time }) => time.getTime() > startMs && time.getTime() <= endMs);
  if (notifications.length === 0) return [];

  // Silent, because a background run can set this time to any hour of the night.
  const renewalNotice: PlannedNotification = {
    id: 'renewal',
    time: new Date(endMs),
    channel: 'silent',
    subject: { kind: 'renewal' },
  };
  return limitSchedule(notifications, SCHEDULE_LIMITS[input.platform] - 1)
    .sort(compareTimes)
    .concat(renewalNotice);
}
