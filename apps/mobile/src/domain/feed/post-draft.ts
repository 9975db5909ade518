import { z } from 'zod';
import { countCharacters, MAX_POST_LENGTH } from './user-text';

const draftFileSchema = z.object({
  /** The name in the `MediaStore`. */
  fileName: z.string(),
  byteSize: z.number(),
  /** Set once the file is on the server, so that a retry skips it. */
  mediaId: z.string().nullable(),
});
export type DraftFile = z.infer<typeof draftFileSchema>;

export const postDraftSchema = z.object({
  /** Sent with every attempt, so that the server creates the post once. */
  idempotencyKey: z.string(),
  text: z.string(),
  hasVideo: z.boolean(),
  /** Up to four images, or a video followed by its poster. */
  files: z.array(draftFileSchema),
});
export type PostDraft = z.infer<typeof postDraftSchema>;

export function isDraftEmpty(draft: Pick<PostDraft, 'text' | 'files'>): boolean {
  return draft.files.length === 0 && draft.text.trim() === '';
}

export function isDraftPublishable(draft: Pick<PostDraft, 'text' | 'files'>): boolean {
  return !isDraftEmpty(draft) && countCharacters(draft.text) <= MAX_POST_LENGTH;
}
