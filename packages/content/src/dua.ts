import { z } from 'zod';
import { contentIdSchema, localizedTextSchema, recitationSchema } from './common';

const MAX_REPEAT_COUNT = 1000;

/** The occasions whose duas are read as a daily set, with counters. */
export const ADHKAR_OCCASIONS = ['morning', 'evening'] as const;
export type AdhkarOccasion = (typeof ADHKAR_OCCASIONS)[number];

export const DUA_OCCASIONS = [
  ...ADHKAR_OCCASIONS,
  'sleep',
  'prayer',
  'fasting',
  'food',
  'daily-life',
  'travel',
  'hardship',
  'illness',
  'family',
  'forgiveness',
  'guidance',
] as const;
export type DuaOccasion = (typeof DUA_OCCASIONS)[number];

export const duaSchema = z.object({
  id: contentIdSchema,
  occasions: z.array(z.enum(DUA_OCCASIONS)).min(1),
  title: localizedTextSchema,
  recitation: recitationSchema,
  repeatCount: z.int().min(1).max(MAX_REPEAT_COUNT),
  /** When or how to say it. */
  note: localizedTextSchema.optional(),
});
export type Dua = z.infer<typeof duaSchema>;
