import { z } from 'zod';

const MAX_ID_LENGTH = 80;
const SURAH_COUNT = 114;
// A phone lays out each text and each run of ayahs as one view, so both are bounded.
const MAX_TEXT_LENGTH = 30_000;
export const MAX_QUOTED_AYAH_COUNT = 120;

export const contentIdSchema = z
  .string()
  .max(MAX_ID_LENGTH)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'id must be lowercase words joined by hyphens');

export const textSchema = z.string().max(MAX_TEXT_LENGTH).regex(/\S/, 'text must not be blank');

export const localizedTextSchema = z.object({
  en: textSchema,
  bn: textSchema,
  ar: textSchema,
  tr: textSchema,
});
export type LocalizedText = z.infer<typeof localizedTextSchema>;

export const HADITH_COLLECTIONS = [
  'bukhari',
  'muslim',
  'abudawud',
  'tirmidhi',
  'nasai',
  'ibnmajah',
] as const;

/** A numbered hadith, or for any other text a `reference` to where it is taught. */
export const sourceSchema = z.union([
  z.object({ collection: z.enum(HADITH_COLLECTIONS), number: z.int().positive() }),
  z.object({ reference: localizedTextSchema }),
]);
export type Source = z.infer<typeof sourceSchema>;

/** One ayah or a run of ayahs of one surah. The Arabic text always comes from the bundled Quran. */
export const quranReferenceSchema = z
  .object({
    surah: z.int().min(1).max(SURAH_COUNT),
    ayah: z.int().positive(),
    /** The last ayah of a run, inclusive. */
    endAyah: z.int().positive().optional(),
    /** The 1-based word of `ayah` at which the quotation starts. */
    startWord: z.int().positive().optional(),
  })
  .refine(({ ayah, endAyah = ayah }) => endAyah >= ayah, 'endAyah must not be less than ayah')
  .refine(({ ayah, endAyah = ayah }) => endAyah - ayah < MAX_QUOTED_AYAH_COUNT, {
    path: ['endAyah'],
    error: `a reference must span at most ${MAX_QUOTED_AYAH_COUNT} ayahs`,
  });
export type QuranReference = z.infer<typeof quranReferenceSchema>;

export const pronunciationSchema = z.object({ latin: textSchema, bangla: textSchema });
export type Pronunciation = z.infer<typeof pronunciationSchema>;

const recitationFields = {
  pronunciation: pronunciationSchema,
  /** A translation; `ar` is a short explanation, since its reader has the original. */
  meaning: localizedTextSchema,
};

/** Words to say: vocalized `arabic` with its `source`, or a `quran` reference. */
export const recitationSchema = z.union([
  z.object({ arabic: textSchema, source: sourceSchema, ...recitationFields }),
  z.object({ quran: quranReferenceSchema, ...recitationFields }),
]);
export type Recitation = z.infer<typeof recitationSchema>;
