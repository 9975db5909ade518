import { postDraftSchema } from '../../domain/feed';
import { defineTable, defineValue } from '../definitions';

/** The post that the signed-in user is writing. Its files are in the `MediaStore`. */
export const postDraftValue = defineValue({
  name: 'postDraft',
  schema: postDraftSchema.nullable(),
  defaultValue: null,
  isBackedUp: false,
});

/** By user id: the draft of a session that has ended, until its author signs in again. */
export const archivedPostDraftsTable = defineTable({
  name: 'archivedPostDrafts',
  schema: postDraftSchema,
  isBackedUp: false,
});
