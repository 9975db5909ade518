import { z } from 'zod';
import type { CourseProgress } from '../../domain/learning';
import { defineTable } from '../definitions';

/** One row for each completed lesson, keyed by `getProgressId`. */
export const courseProgressTable = defineTable<CourseProgress>({
  name: 'courseProgress',
  schema: z.object({ courseId: z.string(), lessonId: z.string(), completedAt: z.iso.datetime() }),
});
