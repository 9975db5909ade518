import { z } from 'zod';
import { convertFromHijriDate, convertToHijriDate, type HijriSettings } from '../hijri';
import { decimalSchema } from '../money';
import type { IsoDate } from '../time';

export const METALS = ['silver', 'gold'] as const;
export const WEIGHT_UNITS = ['gram', 'bhori'] as const;
export type Metal = (typeof METALS)[number];
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

/** Weights are in `weightUnit`, and prices are for one `weightUnit`. */
export const zakatInputSchema = z.object({
  cash: decimalSchema,
  investments: decimalSchema,
  goldWeight: decimalSchema,
  silverWeight: decimalSchema,
  goldPrice: decimalSchema,
  silverPrice: decimalSchema,
  debts: decimalSchema,
  weightUnit: z.enum(WEIGHT_UNITS),
  basis: z.enum(METALS),
});
export type ZakatInput = z.infer<typeof zakatInputSchema>;

export const zakatRecordSchema = zakatInputSchema.extend({
  due: decimalSchema,
  date: z.iso.date(),
  /** The day on which to remind the user of the next zakat, or null for no reminder. */
  reminderDate: z.iso.date().nullable(),
});
export type ZakatRecord = z.infer<typeof zakatRecordSchema>;

export function isSameZakatInput(first: ZakatInput, second: ZakatInput): boolean {
  return zakatInputSchema.keyof().options.every((field) => first[field] === second[field]);
}

/** Returns the day one Hijri year after `date`. */
export function getNextZakatDate(date: IsoDate, settings: HijriSettings): IsoDate {
  const hijriDate = convertToHijriDate(date, settings);
  return convertFromHijriDate({ ...hijriDate, year: hijriDate.year + 1 }, settings);
}
