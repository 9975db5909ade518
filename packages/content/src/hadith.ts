import { z } from 'zod';
import { contentIdSchema, localizedTextSchema, sourceSchema, textSchema } from './common';

export const HADITH_TOPICS = [
  'faith',
  'prayer',
  'fasting-and-hajj',
  'knowledge',
  'remembrance',
  'character',
  'family',
  'community',
  'charity-and-work',
  'patience',
  'general',
] as const;
export type HadithTopic = (typeof HADITH_TOPICS)[number];

const webUrlSchema = z.url().regex(/^https:\/\/[\w.-]+(\/\S*)?$/, 'url must be an https address');

/** The publisher of an imported hadith. Each language has a version and a page of its own. */
const creditSchema = z.object({
  publisher: textSchema,
  version: localizedTextSchema,
  url: z.object({ en: webUrlSchema, bn: webUrlSchema, ar: webUrlSchema, tr: webUrlSchema }),
});

export const hadithSchema = z.object({
  id: contentIdSchema,
  topic: z.enum(HADITH_TOPICS),
  arabic: textSchema,
  /** A translation; `ar` is a short explanation. */
  meaning: localizedTextSchema,
  source: sourceSchema,
  narrator: localizedTextSchema.optional(),
  /** The key sentence of a long hadith, which lists show instead of the whole text. */
  title: localizedTextSchema.optional(),
  grade: localizedTextSchema.optional(),
  credit: creditSchema.optional(),
});
export type Hadith = z.infer<typeof hadithSchema>;
