import { memoize } from '../domain/cache';
import type { HijriDate } from '../domain/hijri';
import { type Language, localizeDigits, normalizeDigits } from '../domain/language';
import {
  type ClockTime,
  getClockTime,
  getUtcMidnightMs,
  HOUR_MS,
  type IsoDate,
  MINUTE_MS,
  SECOND_MS,
} from '../domain/time';
import { formatDecimal } from './format-decimal';
import { loadMessages } from './locales';
import { getTranslator } from './translator';

const DATE_LOCALES: Record<Language, string> = {
  en: 'en-GB',
  bn: 'bn-BD',
  ar: 'ar-EG',
  tr: 'tr-TR',
};

const DATE_STYLES = {
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  dayMonth: { day: 'numeric', month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
export type DateStyle = keyof typeof DATE_STYLES;

/** The hour at which each part of the day starts. Bangla names six where English has AM and PM. */
const DAY_PERIODS = [
  [20, 'night'],
  [18, 'evening'],
  [15, 'afternoon'],
  [12, 'noon'],
  [6, 'morning'],
  [3, 'dawn'],
] as const;

export interface Formatter {
  /** Writes `value` in local digits, without group separators. */
  formatDigits(value: number | string): string;
  /** `value` is a number or a decimal string. By default it keeps its own fraction digits. */
  formatNumber(value: number | string, fractionDigitCount?: number): string;
  formatClockTime(time: ClockTime, options?: { omitDayPeriod?: boolean }): string;
  formatTime(instant: Date, tz: string, options?: { omitDayPeriod?: boolean }): string;
  formatDate(date: IsoDate, style: DateStyle): string;
  /** `weekday` is 0 for Sunday to 6 for Saturday. */
  formatWeekday(weekday: number): string;
  formatHijriMonth(month: number): string;
  formatHijriDate(date: HijriDate): string;
  /** "1:02:03", rounded up to a whole second and never negative. */
  formatCountdown(durationMs: number): string;
  /** "2 h 14 min". */
  formatDuration(totalMinutes: number): string;
  /** "Dhaka · Sun 10 Jan". Empty parts are left out. */
  joinDetails(...parts: (string | false | null | undefined)[]): string;
}

const getDateTimeFormat = memoize(
  (language: Language, style: DateStyle) =>
    new Intl.DateTimeFormat(DATE_LOCALES[language], { ...DATE_STYLES[style], timeZone: 'UTC' }),
  (language, style) => `${language} ${style}`,
  32,
);

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function createFormatter(language: Language, uses24HourClock: boolean): Formatter {
  const t = getTranslator(language);
  const formatDigits: Formatter['formatDigits'] = (value) =>
    localizeDigits(String(value), language);
  const { hijriMonths, weekdays } = loadMessages(language).common;
  const formatHijriMonth = (month: number): string => hijriMonths[month - 1] ?? '';

  const formatClockTime: Formatter['formatClockTime'] = ({ hour, minute }, options) => {
    if (uses24HourClock) return formatDigits(`${padTwoDigits(hour)}:${padTwoDigits(minute)}`);
    const time = formatDigits(`${hour % 12 || 12}:${padTwoDigits(minute)}`);
    if (options?.omitDayPeriod) return time;
    const period = DAY_PERIODS.find(([startHour]) => hour >= startHour)?.[1] ?? 'lateNight';
    return t(`common.dayPeriods.${period}`, { time });
  };

  return {
    formatDigits,
    formatClockTime,
    formatHijriMonth,
    // Beside Arabic digits, a middle dot reads as a zero.
    joinDetails: (...parts) => parts.filter(Boolean).join(language === 'ar' ? '، ' : ' · '),
    formatNumber: (value, fractionDigitCount) => formatDecimal(value, language, fractionDigitCount),
    formatTime: (instant, tz, options) => formatClockTime(getClockTime(instant, tz), options),
    // Hermes on iOS ignores numberingSystem, so the digits are mapped here.
    formatDate: (date, style) =>
      formatDigits(
        normalizeDigits(getDateTimeFormat(language, style).format(getUtcMidnightMs(date))),
      ),
    formatWeekday: (weekday) => weekdays[weekday] ?? '',
    formatHijriDate: ({ year, month, day }) =>
      formatDigits(`${day} ${formatHijriMonth(month)} ${year}`),
    formatCountdown(durationMs) {
      const roundedMs = Math.max(0, Math.ceil(durationMs / SECOND_MS)) * SECOND_MS;
      const minutes = padTwoDigits(Math.floor((roundedMs % HOUR_MS) / MINUTE_MS));
      const seconds = padTwoDigits((roundedMs % MINUTE_MS) / SECOND_MS);
      return formatDigits(`${Math.floor(roundedMs / HOUR_MS)}:${minutes}:${seconds}`);
    },
    formatDuration(totalMinutes) {
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      if (hours === 0) return t('common.duration.minutes', { minutes });
      if (minutes === 0) return t('common.duration.hours', { hours });
      return t('common.duration.hoursAndMinutes', { hours, minutes });
    },
  };
}
