import { memoize } from '../cache';
import { convertFromHijriDate, convertToHijriDate, type HijriSettings } from '../hijri';
import { addDays, countDaysBetween, FRIDAY, getWeekday, type IsoDate } from '../time';
import { HIJRI_MONTHS } from './hijri-months';
import { WEEK_LENGTH } from './month-grid';

const { muharram, rabiAlAwwal, rajab, shaban, ramadan, shawwal, dhuAlHijjah } = HIJRI_MONTHS;
const CACHED_YEAR_COUNT = 8;

interface EventDefinition {
  month: number;
  /** `firstFriday` is the month's first Friday. */
  day: number | 'firstFriday';
  /** A Hijri date starts at sunset, so its night is the evening of the day before. */
  isNight?: boolean;
  /** Observed as a kandil in Turkey, and little known elsewhere. */
  isKandilOnly?: boolean;
}

const EVENTS = {
  newYear: { month: muharram, day: 1 },
  ashura: { month: muharram, day: 10 },
  mawlid: { month: rabiAlAwwal, day: 12 },
  ramadanStart: { month: ramadan, day: 1 },
  eidAlFitr: { month: shawwal, day: 1 },
  arafah: { month: dhuAlHijjah, day: 9 },
  eidAlAdha: { month: dhuAlHijjah, day: 10 },
  mawlidNight: { month: rabiAlAwwal, day: 12, isNight: true, isKandilOnly: true },
  raghaib: { month: rajab, day: 'firstFriday', isNight: true, isKandilOnly: true },
  miraj: { month: rajab, day: 27, isNight: true },
  barat: { month: shaban, day: 15, isNight: true },
  firstTaraweeh: { month: ramadan, day: 1, isNight: true },
  qadr: { month: ramadan, day: 27, isNight: true },
} satisfies Record<string, EventDefinition>;

export type EventName = keyof typeof EVENTS;
const EVENT_ENTRIES = Object.entries(EVENTS) as [EventName, EventDefinition][];

export interface CalendarEvent {
  name: EventName;
  /** For a night, the date of the evening on which it begins. */
  date: IsoDate;
  isNight: boolean;
}

export interface EventOptions {
  hijriSettings: HijriSettings;
  includesKandils: boolean;
}

function getEventDate(event: EventDefinition, hijriYear: number, settings: HijriSettings): IsoDate {
  const monthStart = convertFromHijriDate(
    { year: hijriYear, month: event.month, day: 1 },
    settings,
  );
  const dayOffset =
    event.day === 'firstFriday'
      ? (FRIDAY - getWeekday(monthStart) + WEEK_LENGTH) % WEEK_LENGTH
      : event.day - 1;
  return addDays(monthStart, event.isNight ? dayOffset - 1 : dayOffset);
}

/** Returns the events of `hijriYear` in order of date. */
const listYearEvents = memoize(
  (hijriYear: number, { hijriSettings, includesKandils }: EventOptions): CalendarEvent[] =>
    EVENT_ENTRIES.filter(([, event]) => includesKandils || !event.isKandilOnly)
      .map(([name, event]) => ({
        name,
        date: getEventDate(event, hijriYear, hijriSettings),
        isNight: event.isNight ?? false,
      }))
      .sort((first, second) => countDaysBetween(second.date, first.date)),
  (hijriYear, { hijriSettings: { calendar, adjustmentDays }, includesKandils }) =>
    `${hijriYear} ${calendar} ${adjustmentDays} ${includesKandils}`,
  CACHED_YEAR_COUNT,
);

export function listEvents(date: IsoDate, options: EventOptions): CalendarEvent[] {
  const { year } = convertToHijriDate(date, options.hijriSettings);
  return listYearEvents(year, options).filter((event) => event.date === date);
}

/** Returns the first `eventCount` events on or after `startDate`, up to the next Hijri year's end. */
export function listUpcomingEvents(
  startDate: IsoDate,
  eventCount: number,
  options: EventOptions,
): CalendarEvent[] {
  const { year } = convertToHijriDate(startDate, options.hijriSettings);
  return [...listYearEvents(year, options), ...listYearEvents(year + 1, options)]
    .filter((event) => event.date >= startDate)
    .slice(0, eventCount);
}
