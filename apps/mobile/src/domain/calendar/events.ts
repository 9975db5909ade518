import { convertToHijriDate, type HijriSettings } from '../hijri';
import { addDays, FRIDAY, getWeekday, type IsoDate } from '../time';
import { HIJRI_MONTHS } from './hijri-months';

const { muharram, rabiAlAwwal, rajab, shaban, ramadan, shawwal, dhuAlHijjah } = HIJRI_MONTHS;
const MAX_HIJRI_YEAR_LENGTH = 355;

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

export function listEvents(
  date: IsoDate,
  { hijriSettings, includesKandils }: EventOptions,
): CalendarEvent[] {
  const describeDate = (
    isoDate: IsoDate,
  ): { month: number; day: number; isFirstFriday: boolean } => {
    const { month, day } = convertToHijriDate(isoDate, hijriSettings);
    return { month, day, isFirstFriday: day <= 7 && getWeekday(isoDate) === FRIDAY };
  };
  const daytime = describeDate(date);
  const evening = describeDate(addDays(date, 1));

  return EVENT_ENTRIES.filter(([, event]) => {
    const { month, day, isFirstFriday } = event.isNight ? evening : daytime;
    const isSameDay = event.day === 'firstFriday' ? isFirstFriday : event.day === day;
    return event.month === month && isSameDay && (includesKandils || !event.isKandilOnly);
  }).map(([name, { isNight = false }]) => ({ name, date, isNight }));
}

/** Returns the first `eventCount` events on or after `startDate`, within one Hijri year. */
export function listUpcomingEvents(
  startDate: IsoDate,
  eventCount: number,
  options: EventOptions,
): CalendarEvent[] {
  const events: CalendarEvent[] = [];
  for (let offset = 0; offset < MAX_HIJRI_YEAR_LENGTH && events.length < eventCount; offset++)
    events.push(...listEvents(addDays(startDate, offset), options));
  return events.slice(0, eventCount);
}
