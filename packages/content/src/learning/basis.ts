import { z } from 'zod';
import { quranReferenceSchema, sourceSchema } from '../common';

/** The evidence for a ruling or a lesson: an ayah, a numbered hadith or a book of fiqh. */
export const basisSchema = z.union([
  z.object({ quran: quranReferenceSchema }),
  z.object({ source: sourceSchema }),
]);
export type Basis = z.infer<typeof basisSchema>;
