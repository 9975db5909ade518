import { type Prayer, type PrayerDay, PRAYERS, type PrayerSettings } from '../prayer';
import type { RamadanDay } from '../ramadan';
import { addMinutes } from '../time';
import type { PreAlertMinutes, RamadanAlerts } from './alert-settings';
import type { PlannedNotification } from './planned-notification';

interface DaySettings {
  prayerSettings: PrayerSettings;
  preAlertMinutes: PreAlertMinutes;
  ramadanAlerts: RamadanAlerts;
}

function planPrayerAlerts(
  day: PrayerDay,
  prayer: Prayer,
  ramadanDay: RamadanDay | null,
  { prayerSettings, preAlertMinutes, ramadanAlerts }: DaySettings,
): PlannedNotification[] {
  const { date } = day;
  const alertType = prayerSettings.alerts[prayer];
  const leadMinutes = preAlertMinutes[prayer];
  // People break their fast on the Maghrib alert, so it waits for iftar.
  const isIftar = prayer === 'maghrib' && ramadanDay !== null;
  const eventTime = isIftar ? day.iftar : day[prayer];
  const id = `${prayer}/${date}`;
  const notifications: PlannedNotification[] = [];

  if (leadMinutes > 0) {
    notifications.push({
      id: `preAlert/${id}`,
      time: addMinutes(eventTime, -leadMinutes),
      channel: alertType === 'silent' ? 'silent' : 'reminder',
      subject: { kind: 'preAlert', prayer, date, eventTime },
    });
  }
  if (isIftar && ramadanAlerts.isIftarEnabled) {
    // One notification serves both: a second sound at the same instant would cut the azan off.
    notifications.push({
      id,
      time: eventTime,
      channel: alertType === 'azan' ? 'azan' : 'reminder',
      subject: { kind: 'iftar', isMoonDependent: ramadanDay.isMoonDependent, eventTime },
    });
  } else if (alertType !== 'off') {
    notifications.push({
      id,
      time: eventTime,
      channel: alertType,
      subject: { kind: 'prayer', prayer, date, eventTime },
    });
  }
  return notifications;
}

function planSehriAlerts(
  { date, sehriEnd }: PrayerDay,
  { isMoonDependent }: RamadanDay,
  { sehriWakeMinutes, sehriEndMinutes }: RamadanAlerts,
): PlannedNotification[] {
  const alerts = [
    { kind: 'sehriWake', channel: 'alarm', leadMinutes: sehriWakeMinutes },
    { kind: 'sehriEnd', channel: 'reminder', leadMinutes: sehriEndMinutes },
  ] as const;
  return alerts
    .filter(({ leadMinutes }) => leadMinutes > 0)
    .map(({ kind, channel, leadMinutes }) => ({
      id: `${kind}/${date}`,
      time: addMinutes(sehriEnd, -leadMinutes),
      channel,
      subject: { kind, isMoonDependent, eventTime: sehriEnd },
    }));
}

/** Returns the prayer, sehri and iftar alerts of `day`. `ramadanDay` is null outside Ramadan. */
export function planDayNotifications(
  day: PrayerDay,
  ramadanDay: RamadanDay | null,
  settings: DaySettings,
): PlannedNotification[] {
  return [
    ...(ramadanDay ? planSehriAlerts(day, ramadanDay, settings.ramadanAlerts) : []),
    ...PRAYERS.flatMap((prayer) => planPrayerAlerts(day, prayer, ramadanDay, settings)),
  ];
}
