import { z } from 'zod';
import { contentIdSchema, localizedTextSchema } from '../common';
import { basisSchema } from './basis';
import { illustrationIdSchema } from './illustration';
import { stepRecitationIdSchema } from './step-recitation';

const guideStepSchema = z.object({
  id: contentIdSchema,
  title: localizedTextSchema,
  text: localizedTextSchema,
  /** Where the schools differ, or women's practice differs from men's. */
  note: localizedTextSchema.optional(),
  illustration: illustrationIdSchema,
  recitationIds: z.array(stepRecitationIdSchema),
});
export type GuideStep = z.infer<typeof guideStepSchema>;

export const guideSchema = z.object({
  id: contentIdSchema,
  section: z.enum(['purity', 'daily-prayer', 'other-prayers', 'janazah']),
  title: localizedTextSchema,
  summary: localizedTextSchema,
  illustration: illustrationIdSchema,
  steps: z.array(guideStepSchema).min(1),
  basis: z.array(basisSchema).min(1),
});
export type Guide = z.infer<typeof guideSchema>;

/** A prayer's units in the order in which they are performed, according to the Hanafi school. */
export const rakahRowSchema = z.object({
  prayer: z.enum(['fajr', 'dhuhr', 'asr', 'maghrib', 'isha', 'jumuah']),
  units: z.array(
    z.object({
      kind: z.enum(['fard', 'witr', 'sunnah', 'optional']),
      rakahCount: z.int().min(2).max(4),
    }),
  ),
});
export type RakahRow = z.infer<typeof rakahRowSchema>;
