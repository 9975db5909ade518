export {
  calculateZakat,
  EMPTY_ZAKAT_INPUT,
  GRAMS_PER_UNIT,
  listMissingPrices,
  NISAB_GRAMS,
  type ZakatResult,
} from './calculate-zakat';
export { calculateFitra, fitraInputSchema, MAX_HOUSEHOLD_SIZE } from './fitra';
export {
  getNextZakatDate,
  isSameZakatInput,
  type Metal,
  METALS,
  WEIGHT_UNITS,
  type ZakatInput,
  zakatInputSchema,
  type ZakatRecord,
  zakatRecordSchema,
} from './zakat-record';
