import { convertToHijriDate, type HijriSettings } from '../hijri';
import { getWeekday, type IsoDate } from '../time';
import { HIJRI_MONTHS } from './hijri-months';

const { muharram, shaban, ramadan, shawwal, dhuAlHijjah } = HIJRI_MONTHS;
const MONDAY = 1;
const THURSDAY = 4;
const SHABAN_FIRST_DOUBTFUL_DAY = 29;

export type FastingRuling = 'obligatory' | 'recommended' | 'forbidden';

export interface FastingDay {
  ruling: FastingRuling;
  reason:
    | 'eid'
    | 'tashriq'
    | 'ramadan'
    | 'arafah'
    | 'ashura'
    | 'dhuAlHijjah'
    | 'shawwal'
    | 'whiteDays'
    | 'mondayThursday';
}

/** The first match applies, so 13 Dhu al-Hijjah is forbidden although it is a white day. */
const DATED_FASTS: (FastingDay & { month: number | null; days: [first: number, last: number] })[] =
  [
    // Sahih Muslim 1138 and 1141.
    { ruling: 'forbidden', reason: 'eid', month: shawwal, days: [1, 1] },
    { ruling: 'forbidden', reason: 'eid', month: dhuAlHijjah, days: [10, 10] },
    { ruling: 'forbidden', reason: 'tashriq', month: dhuAlHijjah, days: [11, 13] },
    { ruling: 'obligatory', reason: 'ramadan', month: ramadan, days: [1, 30] },
    // Sahih Muslim 1162, 1134 and 1164; Abu Dawud 2437 and 2449.
    { ruling: 'recommended', reason: 'arafah', month: dhuAlHijjah, days: [9, 9] },
    { ruling: 'recommended', reason: 'ashura', month: muharram, days: [9, 10] },
    { ruling: 'recommended', reason: 'shawwal', month: shawwal, days: [2, 7] },
    { ruling: 'recommended', reason: 'dhuAlHijjah', month: dhuAlHijjah, days: [1, 8] },
    { ruling: 'recommended', reason: 'whiteDays', month: null, days: [13, 15] },
  ];

/** Returns null for a day on which fasting is merely permitted. */
export function getFastingDay(date: IsoDate, settings: HijriSettings): FastingDay | null {
  const { month, day } = convertToHijriDate(date, settings);
  const datedFast = DATED_FASTS.find(
    (fast) => (fast.month ?? month) === month && day >= fast.days[0] && day <= fast.days[1],
  );
  if (datedFast) return { ruling: datedFast.ruling, reason: datedFast.reason };

  // Ramadan is not to be preceded by a fast of a day or two (Sahih al-Bukhari 1914).
  if (month === shaban && day >= SHABAN_FIRST_DOUBTFUL_DAY) return null;

  // Abu Dawud 2436.
  const isWeeklyFast = [MONDAY, THURSDAY].includes(getWeekday(date));
  return isWeeklyFast ? { ruling: 'recommended', reason: 'mondayThursday' } : null;
}
