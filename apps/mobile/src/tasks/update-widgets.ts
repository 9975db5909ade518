import { convertToHijriDate } from '../domain/hijri';
import { getLocationLabel } from '../domain/location';
import {
  calculatePrayerDay,
  getPrayerName,
  listPrayerOccurrences,
  type PrayerOccurrence,
} from '../domain/prayer';
import { addDays, getLocalDate, getStartOfDay, listDates } from '../domain/time';
import { createLocalization } from '../i18n';
import type { WidgetContent, WidgetTimeline } from '../services/widgets';
import {
  getLanguage,
  hijriSettingsValue,
  locationValue,
  prayerSettingsValue,
  type StoreReader,
} from '../store';
import type { TaskContext } from './task-context';

/** Today and a full week after it. */
const DAY_COUNT = 8;

/** Returns an entry for now, for each prayer and midnight of the coming week, and for its end. */
export function buildWidgetTimeline({
  services: { clock, device },
  store,
}: TaskContext<StoreReader>): WidgetTimeline {
  const { t, language, direction, formatHijriDate, formatTime, joinDetails } = createLocalization(
    getLanguage(store, device),
    device.uses24HourClock(),
  );
  const now = clock.getNow();
  const isRightToLeft = direction === 'rtl';
  const emptyContent = {
    title: t('widgets.openApp'),
    time: '',
    subtitle: '',
    prayers: [],
    isRightToLeft,
  };
  const location = store.getValue(locationValue);
  if (!location) return [{ startMs: now.getTime(), content: emptyContent }];

  const { tz } = location;
  const today = getLocalDate(now, tz);
  const end = getStartOfDay(addDays(today, DAY_COUNT), tz);
  const dates = listDates(addDays(today, -1), DAY_COUNT + 2);
  const occurrences = dates.flatMap((date) =>
    listPrayerOccurrences(calculatePrayerDay(date, location, store.getValue(prayerSettingsValue))),
  );
  const getName = ({ prayer, date }: PrayerOccurrence): string =>
    t(`prayer.names.${getPrayerName(prayer, date)}`);

  const createContent = (start: Date): WidgetContent => {
    const next = occurrences.find(({ time }) => time > start);
    if (!next || start >= end) return emptyContent;
    const hijriDate = convertToHijriDate(
      getLocalDate(start, tz),
      store.getValue(hijriSettingsValue),
    );
    return {
      title: getName(next),
      time: formatTime(next.time, tz),
      subtitle: joinDetails(getLocationLabel(location, language), formatHijriDate(hijriDate)),
      // After Isha the row moves on to the day of the next Fajr.
      prayers: occurrences
        .filter(({ date }) => date === next.date)
        .map((occurrence) => ({
          name: getName(occurrence),
          time: formatTime(occurrence.time, tz, { omitDayPeriod: true }),
          isNext: occurrence === next,
        })),
      isRightToLeft,
    };
  };

  const changeTimes = [
    ...occurrences.map(({ time }) => time),
    ...dates.map((date) => getStartOfDay(date, tz)),
  ]
    .filter((time) => time > now && time <= end)
    .sort((a, b) => a.getTime() - b.getTime());
  const createEntry = (start: Date) => ({
    startMs: start.getTime(),
    content: createContent(start),
  });
  return [createEntry(now), ...changeTimes.map(createEntry)];
}

export async function updateWidgets(context: TaskContext<StoreReader>): Promise<void> {
  await context.services.widgets.showTimeline(buildWidgetTimeline(context));
}
