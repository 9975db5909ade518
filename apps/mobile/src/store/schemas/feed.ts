import { postDraftSchema } from '../../domain/feed';
import { defineValue } from '../definitions';

/** The post that the signed-in user is writing. Its files are in the `MediaStore`. */
export const postDraftValue = defineValue({
  name: 'postDraft',
  schema: postDraftSchema.nullable(),
  defaultValue: null,
  isBackedUp: false,
});
