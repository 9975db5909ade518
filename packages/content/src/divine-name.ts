import { z } from 'zod';
import { contentIdSchema, localizedTextSchema, textSchema } from './common';

export const divineNameSchema = z.object({
  id: contentIdSchema,
  number: z.int().positive(),
  arabic: textSchema,
  transliteration: localizedTextSchema.omit({ ar: true }),
  meaning: localizedTextSchema,
  /** An ayah that contains the name, with or without the article. */
  occurrence: z.object({ surah: z.int().positive(), ayah: z.int().positive() }).optional(),
});
export type DivineName = z.infer<typeof divineNameSchema>;
