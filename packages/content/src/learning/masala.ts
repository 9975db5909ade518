import { z } from 'zod';
import { contentIdSchema, localizedTextSchema } from '../common';
import { basisSchema } from './basis';

export const MASALA_TOPICS = ['purity', 'prayer', 'travel', 'fasting', 'zakat'] as const;
export type MasalaTopic = (typeof MASALA_TOPICS)[number];

export const masalaSchema = z.object({
  id: contentIdSchema,
  topic: z.enum(MASALA_TOPICS),
  question: localizedTextSchema,
  answer: localizedTextSchema,
  basis: z.array(basisSchema).min(1),
});
export type Masala = z.infer<typeof masalaSchema>;
