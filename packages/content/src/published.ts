import { z } from 'zod';
import { contentIdSchema } from './common';
import { duaSchema } from './dua';
import { hadithSchema } from './hadith';
import { courseSchema } from './learning';

/** A recording of the guide text `id`. `url` is relative to the API's address. */
export const clipSchema = z.object({
  id: contentIdSchema,
  url: z.string().regex(/^\/media\/clips\/[\w-]+\.(mp3|m4a)$/),
});
export type Clip = z.infer<typeof clipSchema>;

/** The schema of each kind of document that an operator can publish. */
export const PUBLISHED_SCHEMAS = {
  hadith: hadithSchema,
  dua: duaSchema,
  course: courseSchema,
  clip: clipSchema,
};
export type PublishedKind = keyof typeof PUBLISHED_SCHEMAS;
export type PublishedItem<Kind extends PublishedKind> = z.infer<(typeof PUBLISHED_SCHEMAS)[Kind]>;
