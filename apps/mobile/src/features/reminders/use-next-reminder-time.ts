import { createWeekCalendar, listReminderTimes, type Reminder } from '../../domain/reminders';
import { MINUTE_MS } from '../../domain/time';
import { useNow, useServices } from '../../services';
import { locationValue, prayerSettingsValue, useValue } from '../../store';

/** Returns undefined if no weekday is selected, or if the timing needs a location and none is set. */
export function useNextReminderTime(reminder: Pick<Reminder, 'timing' | 'days'>): Date | undefined {
  const deviceTimeZone = useServices().device.getTimeZone();
  const now = useNow(MINUTE_MS);
  const location = useValue(locationValue);
  const prayerSettings = useValue(prayerSettingsValue);
  const calendar = createWeekCalendar({ now, deviceTimeZone, location, prayerSettings });
  return listReminderTimes(reminder, calendar).find(({ time }) => time > now)?.time;
}
