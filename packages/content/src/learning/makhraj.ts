import { z } from 'zod';
import { contentIdSchema, localizedTextSchema, quranReferenceSchema, textSchema } from '../common';

export const ARTICULATION_REGIONS = ['cavity', 'throat', 'tongue', 'lips'] as const;

/** Ibn al-Jazari's points, without the nasal cavity, which has no letter of its own. */
export const articulationPointIdSchema = z.enum([
  'oral-cavity',
  'throat-bottom',
  'throat-middle',
  'throat-top',
  'tongue-far-back',
  'tongue-back',
  'tongue-middle',
  'tongue-side',
  'tongue-front-edge',
  'tongue-tip-gum',
  'tongue-tip-top',
  'tongue-tip-tooth-roots',
  'tongue-tip-lower-teeth',
  'tongue-tip-tooth-edges',
  'lower-lip',
  'lips',
]);
export type ArticulationPointId = z.infer<typeof articulationPointIdSchema>;

const letterSchema = z.object({
  /** Also the key of a published clip. */
  id: contentIdSchema,
  glyph: z.string().length(1),
  name: localizedTextSchema,
  /** The letter with each short vowel; alif, which takes none, follows another letter. */
  syllables: textSchema,
  tip: localizedTextSchema,
  example: quranReferenceSchema,
});
export type Letter = z.infer<typeof letterSchema>;

const articulationPointSchema = z.object({
  id: articulationPointIdSchema,
  region: z.enum(ARTICULATION_REGIONS),
  description: localizedTextSchema,
  letters: z.array(letterSchema).min(1),
});
export type ArticulationPoint = z.infer<typeof articulationPointSchema>;

const confusedPairSchema = z.object({
  letterIds: z.tuple([contentIdSchema, contentIdSchema]),
  difference: localizedTextSchema,
});
export type ConfusedPair = z.infer<typeof confusedPairSchema>;

export const makhrajSchema = z.object({
  points: z.array(articulationPointSchema),
  confusedPairs: z.array(confusedPairSchema),
});
export type Makhraj = z.infer<typeof makhrajSchema>;
