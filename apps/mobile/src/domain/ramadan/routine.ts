import { z } from 'zod';

export const MAX_ROUTINE_LABEL_LENGTH = 60;

export const ROUTINE_PRESETS = [
  'sehri',
  'prayers',
  'quran',
  'dhikr',
  'charity',
  'iftarDua',
  'taraweeh',
] as const;

export const routineLabelSchema = z.string().trim().min(1).max(MAX_ROUTINE_LABEL_LENGTH);

/** An item without a label is a preset, and is named in the app's current language. */
export const routineItemSchema = z.union([
  z.object({ id: z.string(), label: routineLabelSchema }),
  z.object({ id: z.enum(ROUTINE_PRESETS), label: z.null() }),
]);
export type RoutineItem = z.infer<typeof routineItemSchema>;

export const DEFAULT_ROUTINE: RoutineItem[] = ROUTINE_PRESETS.map((id) => ({ id, label: null }));

/** Replaces the item that has the id of `item`, or appends `item`. */
export function upsertRoutineItem(items: RoutineItem[], item: RoutineItem): RoutineItem[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((existingItem) => (existingItem.id === item.id ? item : existingItem))
    : [...items, item];
}

export function listMissingPresets(items: RoutineItem[]): RoutineItem[] {
  return DEFAULT_ROUTINE.filter((preset) => !items.some(({ id }) => id === preset.id));
}

/** The ids of the completed items of one Gregorian month, by date. */
export const routineLogSchema = z.record(z.iso.date(), z.array(z.string()));
export type RoutineLog = z.infer<typeof routineLogSchema>;

/** Keeps each item that either log has as completed. */
export function mergeRoutineLogs(localLog: RoutineLog, importedLog: RoutineLog): RoutineLog {
  const mergedLog = { ...localLog };
  for (const [date, importedIds] of Object.entries(importedLog))
    mergedLog[date] = [...new Set([...(localLog[date] ?? []), ...importedIds])];
  return mergedLog;
}
