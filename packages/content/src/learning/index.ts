export { type Basis } from './basis';
export {
  type Course,
  courseSchema,
  type Lesson,
  type LessonSection,
  type QuizQuestion,
} from './course';
export { type Guide, guideSchema, type GuideStep, type RakahRow, rakahRowSchema } from './guide';
export { type IllustrationId, illustrationIdSchema } from './illustration';
export {
  ARTICULATION_REGIONS,
  type ArticulationPoint,
  type ArticulationPointId,
  type Letter,
  type Makhraj,
  makhrajSchema,
} from './makhraj';
export { type Masala, MASALA_TOPICS, masalaSchema, type MasalaTopic } from './masala';
export {
  SHORT_SURAH_IDS,
  SPOKEN_TEXT_IDS,
  type StepRecitationId,
  type StepRecitations,
  stepRecitationsSchema,
} from './step-recitation';
