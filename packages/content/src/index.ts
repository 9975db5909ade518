export {
  HADITH_COLLECTIONS,
  type LocalizedText,
  MAX_QUOTED_AYAH_COUNT,
  type Pronunciation,
  type QuranReference,
  quranReferenceSchema,
  type Recitation,
  type Source,
} from './common';
export { type DivineName, divineNameSchema } from './divine-name';
export {
  ADHKAR_OCCASIONS,
  type AdhkarOccasion,
  type Dua,
  DUA_OCCASIONS,
  type DuaOccasion,
  duaSchema,
} from './dua';
export { type Hadith, HADITH_TOPICS, hadithSchema, type HadithTopic } from './hadith';
export { type Kalima, kalimaSchema } from './kalima';
export {
  ARTICULATION_REGIONS,
  type ArticulationPoint,
  type ArticulationPointId,
  type Basis,
  type Course,
  type Guide,
  type GuideStep,
  type IllustrationId,
  illustrationIdSchema,
  type Lesson,
  type LessonSection,
  type Letter,
  type Makhraj,
  type Masala,
  MASALA_TOPICS,
  type MasalaTopic,
  type QuizQuestion,
  type RakahRow,
  SHORT_SURAH_IDS,
  SPOKEN_TEXT_IDS,
  type StepRecitationId,
  type StepRecitations,
  stepRecitationsSchema,
} from './learning';
export { clipSchema, PUBLISHED_SCHEMAS, type PublishedItem, type PublishedKind } from './published';
