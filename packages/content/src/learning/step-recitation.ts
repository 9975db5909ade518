import { z } from 'zod';
import { localizedTextSchema, recitationSchema } from '../common';

/** The texts that guides and lessons share. A published clip is keyed by one of these ids. */
export const SPOKEN_TEXT_IDS = [
  'bismillah',
  'shahadah',
  'takbir',
  'thana',
  'taawwudh',
  'ruku-tasbih',
  'tasmi',
  'sujud-tasbih',
  'between-sujud',
  'tashahhud',
  'durood',
  'dua-masura',
  'salam',
  'after-salam',
  'qunut-hanafi',
  'qunut-hasan',
  'tashriq-takbir',
  'janazah-adult',
  'janazah-boy',
  'janazah-girl',
  'lowering-into-grave',
  'visiting-graves',
] as const;

export const SHORT_SURAH_IDS = [
  'al-fil',
  'quraysh',
  'al-maun',
  'al-kawthar',
  'al-kafirun',
  'an-nasr',
  'al-masad',
  'al-ikhlas',
  'al-falaq',
  'an-nas',
] as const;

export const stepRecitationIdSchema = z.enum([
  ...SPOKEN_TEXT_IDS,
  'al-fatihah',
  ...SHORT_SURAH_IDS,
]);
export type StepRecitationId = z.infer<typeof stepRecitationIdSchema>;

export const stepRecitationsSchema = z.record(
  stepRecitationIdSchema,
  z.object({ title: localizedTextSchema, recitation: recitationSchema }),
);
export type StepRecitations = z.infer<typeof stepRecitationsSchema>;
