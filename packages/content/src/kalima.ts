import { z } from 'zod';
import { contentIdSchema, localizedTextSchema, recitationSchema } from './common';

export const kalimaSchema = z.object({
  id: contentIdSchema,
  title: localizedTextSchema,
  recitation: recitationSchema,
});
export type Kalima = z.infer<typeof kalimaSchema>;
