import { addDays, getLocalDate, getStartOfDay, listDates, MINUTE_MS } from '../domain/time';
import { screenTimeValue } from '../store';
import type { TaskContext } from './task-context';

const DAY_COUNT = 7;

/** Measures the last seven days in the phone's zone, keeping what Android has discarded since. */
export async function updateScreenTime({
  services: { wellbeing, device, clock },
  store,
}: TaskContext): Promise<void> {
  if (!wellbeing) return;
  const tz = device.getTimeZone();
  const now = clock.getNow();
  const storedDays = store.getValue(screenTimeValue);
  const days: typeof storedDays = {};

  for (const date of listDates(addDays(getLocalDate(now, tz), 1 - DAY_COUNT), DAY_COUNT)) {
    const endMs = Math.min(getStartOfDay(addDays(date, 1), tz).getTime(), now.getTime());
    const minutes = { ...storedDays[date] };
    for (const [packageName, usedMs] of Object.entries(
      await wellbeing.measureUsage(getStartOfDay(date, tz).getTime(), endMs),
    )) {
      if (usedMs >= MINUTE_MS)
        minutes[packageName] = Math.max(minutes[packageName] ?? 0, Math.round(usedMs / MINUTE_MS));
    }
    days[date] = minutes;
  }
  store.setValue(screenTimeValue, days);
}
