import { z } from 'zod';
import { contentIdSchema, localizedTextSchema, quranReferenceSchema, textSchema } from '../common';
import { basisSchema } from './basis';
import { illustrationIdSchema } from './illustration';
import { stepRecitationIdSchema } from './step-recitation';

const MIN_OPTION_COUNT = 2;
const MAX_OPTION_COUNT = 5;
/** Bounds each list of a lesson, because its screen mounts them whole. */
const MAX_LIST_LENGTH = 50;

const quizQuestionSchema = z
  .object({
    question: localizedTextSchema,
    options: z.array(localizedTextSchema).min(MIN_OPTION_COUNT).max(MAX_OPTION_COUNT),
    correctIndex: z.int().nonnegative(),
    /** Shown after the correct answer. */
    explanation: localizedTextSchema.optional(),
  })
  .refine(({ options, correctIndex }) => correctIndex < options.length, {
    path: ['correctIndex'],
    error: 'correctIndex must be less than the number of options',
  });
export type QuizQuestion = z.infer<typeof quizQuestionSchema>;

const lessonSectionSchema = z.object({
  heading: localizedTextSchema,
  text: localizedTextSchema,
  illustration: illustrationIdSchema.optional(),
  /** Arabic letters or words to read aloud, one a tile. */
  examples: z.array(textSchema).max(MAX_LIST_LENGTH).optional(),
  quran: quranReferenceSchema.optional(),
  recitationId: stepRecitationIdSchema.optional(),
});
export type LessonSection = z.infer<typeof lessonSectionSchema>;

const lessonSchema = z.object({
  id: contentIdSchema,
  title: localizedTextSchema,
  sections: z.array(lessonSectionSchema).min(1).max(MAX_LIST_LENGTH),
  basis: z.array(basisSchema).max(MAX_LIST_LENGTH).optional(),
  quiz: z.array(quizQuestionSchema).min(1),
});
export type Lesson = z.infer<typeof lessonSchema>;

export const courseSchema = z.object({
  id: contentIdSchema,
  title: localizedTextSchema,
  summary: localizedTextSchema,
  illustration: illustrationIdSchema.optional(),
  lessons: z
    .array(lessonSchema)
    .min(1)
    .refine(
      (lessons) => new Set(lessons.map((lesson) => lesson.id)).size === lessons.length,
      'lesson ids must be unique within a course',
    ),
});
export type Course = z.infer<typeof courseSchema>;
