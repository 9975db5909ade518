export { calculateContentAge } from './content-age';
export {
  isVideoAccepted,
  MAX_IMAGE_BYTES,
  MAX_IMAGE_COUNT,
  MAX_VIDEO_BYTES,
  MediaRejectedError,
} from './media-limits';
export {
  type DraftFile,
  isDraftEmpty,
  isDraftPublishable,
  type PostDraft,
  postDraftSchema,
} from './post-draft';
export {
  countCharacters,
  createExcerpt,
  detectScriptLanguage,
  MAX_COMMENT_LENGTH,
  MAX_POST_LENGTH,
} from './user-text';
