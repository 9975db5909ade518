import { z } from 'zod';
import { khatmPlanSchema } from '../../domain/khatm';
import {
  ayahReferenceSchema,
  DEFAULT_TEXT_SIZE,
  MAX_TEXT_SIZE,
  MIN_TEXT_SIZE,
} from '../../domain/quran';
import { translationSummarySchema } from '../../domain/quran-translation';
import { defineTable, defineValue } from '../definitions';

/** The row id is the reference, such as "2:255". */
export const bookmarksTable = defineTable({
  name: 'bookmarks',
  schema: ayahReferenceSchema.safeExtend({ createdAt: z.iso.datetime() }),
});

export const lastReadValue = defineValue({
  name: 'lastRead',
  schema: ayahReferenceSchema.nullable(),
  defaultValue: null,
});

export const readerSettingsValue = defineValue({
  name: 'readerSettings',
  schema: z.object({
    layout: z.enum(['ayah', 'page']),
    textSize: z.int().min(MIN_TEXT_SIZE).max(MAX_TEXT_SIZE),
  }),
  defaultValue: { layout: 'ayah', textSize: DEFAULT_TEXT_SIZE },
});

export const khatmPlanValue = defineValue({
  name: 'khatmPlan',
  schema: khatmPlanSchema.nullable(),
  defaultValue: null,
});

/** The translations whose text is on this phone, by id. */
export const downloadedTranslationsTable = defineTable({
  name: 'downloadedTranslations',
  schema: translationSummarySchema,
  isBackedUp: false,
});

/** Null shows the Arabic only. */
export const selectedTranslationIdValue = defineValue({
  name: 'selectedTranslationId',
  schema: z.string().nullable(),
  defaultValue: null,
  isBackedUp: false,
});
