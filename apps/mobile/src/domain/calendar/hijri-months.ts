import { RAMADAN_MONTH } from '../hijri';

/** The numbers of the months that have an event or a fast. */
export const HIJRI_MONTHS = {
  muharram: 1,
  rabiAlAwwal: 3,
  rajab: 7,
  shaban: 8,
  ramadan: RAMADAN_MONTH,
  shawwal: 10,
  dhuAlHijjah: 12,
} as const;
