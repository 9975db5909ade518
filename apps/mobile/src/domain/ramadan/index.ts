export { type FastCountdown, getFastCountdown } from './fast-countdown';
export {
  countFastDays,
  FAST_STATES,
  type FastDay,
  fastDaySchema,
  type FastState,
  getFastDayId,
  listUnfastedDays,
} from './fast-days';
export {
  findRamadanDay,
  getRamadanStart,
  getRamadanYear,
  listRamadanDays,
  type RamadanDay,
} from './ramadan-days';
export {
  DEFAULT_ROUTINE,
  listMissingPresets,
  MAX_ROUTINE_LABEL_LENGTH,
  mergeRoutineLogs,
  ROUTINE_PRESETS,
  type RoutineItem,
  routineItemSchema,
  routineLabelSchema,
  routineLogSchema,
  upsertRoutineItem,
} from './routine';
