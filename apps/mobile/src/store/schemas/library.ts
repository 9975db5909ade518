import { z } from 'zod';
import { adhkarProgressSchema } from '../../domain/library';
import { defineTable } from '../definitions';

/** The row id is `<kind>:<item id>`, such as `dua:iftar`. */
export const libraryFavouritesTable = defineTable({
  name: 'libraryFavourites',
  schema: z.object({ addedAt: z.iso.datetime() }),
});

/** One row for the morning set and one for the evening set. */
export const adhkarProgressTable = defineTable({
  name: 'adhkarProgress',
  schema: adhkarProgressSchema,
  isBackedUp: false,
});
