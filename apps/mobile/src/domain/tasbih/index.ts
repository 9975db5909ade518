export {
  DHIKR_PRESETS,
  isPresetId,
  MAX_DHIKR_LENGTH,
  MAX_TARGET,
  PRESET_IDS,
  SEQUENCE_ID,
} from './dhikr';
export {
  changeDailyCount,
  createTasbihMonth,
  listDhikrCounts,
  listTasbihDays,
  mergeTasbihMonths,
  type TasbihDay,
  tasbihMonthSchema,
} from './tasbih-history';
export {
  createTasbihSession,
  getTasbihProgress,
  type TasbihSession,
  tasbihSessionSchema,
} from './tasbih-session';
