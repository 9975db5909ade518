import {
  isDraftEmpty,
  isVideoAccepted,
  MAX_IMAGE_BYTES,
  MAX_IMAGE_COUNT,
  MAX_VIDEO_BYTES,
  MediaRejectedError,
  type PostDraft,
} from '../../domain/feed';
import type { PickedMedia, TransferOptions } from '../../services/feed';
import { archivedPostDraftsTable, postDraftValue, profileValue } from '../../store';
import type { TaskContext } from '../task-context';

/** Returns the stored draft, or a new one. */
export function getDraft({ services, store }: TaskContext): PostDraft {
  return (
    store.getValue(postDraftValue) ?? {
      idempotencyKey: services.device.createId(),
      text: '',
      hasVideo: false,
      files: [],
    }
  );
}

/** Does nothing for a guest: a transfer can outlast its session, and the next user must not get its file. */
export function updateDraft(context: TaskContext, changes: Partial<PostDraft>): void {
  if (!context.store.getValue(profileValue)) return;
  context.store.setValue(postDraftValue, { ...getDraft(context), ...changes });
}

/** Moves the signed-in user's draft out of the composer. Call it before the profile is reset. */
export function archiveDraft({ store }: TaskContext): void {
  const userId = store.getValue(profileValue)?.id;
  const draft = store.getValue(postDraftValue);
  if (userId && draft && !isDraftEmpty(draft)) store.setRow(archivedPostDraftsTable, userId, draft);
  store.reset(postDraftValue);
}

/** Moves the archived draft of `userId`, if there is one, back into the composer. */
export function restoreDraft({ store }: TaskContext, userId: string): void {
  const draft = store.getRow(archivedPostDraftsTable, userId);
  if (!draft) return;
  store.setValue(postDraftValue, draft);
  store.deleteRow(archivedPostDraftsTable, userId);
}

export function deleteUnusedFiles(context: TaskContext): Promise<void> {
  const drafts = [getDraft(context), ...context.store.getRows(archivedPostDraftsTable).values()];
  const usedFileNames = drafts.flatMap(({ files }) => files.map((file) => file.fileName));
  return context.services.mediaStore.deleteFilesExcept(usedFileNames);
}

export function discardDraft(context: TaskContext): Promise<void> {
  context.store.reset(postDraftValue);
  return deleteUnusedFiles(context);
}

/** Removing a video's poster removes the video too. */
export function removeDraftFile(context: TaskContext, fileName: string): Promise<void> {
  const { files, hasVideo } = getDraft(context);
  const keptFiles = hasVideo ? [] : files.filter((file) => file.fileName !== fileName);
  updateDraft(context, { hasVideo: false, files: keptFiles });
  return deleteUnusedFiles(context);
}

/** Adds every image within the size limit, then rejects if one exceeded it. */
export async function addDraftImages(
  context: TaskContext,
  images: PickedMedia[],
  { signal, onProgress }: TransferOptions,
): Promise<void> {
  // Some Android pickers ignore the selection limit.
  const acceptedImages = images
    .filter((image) => image.byteSize <= MAX_IMAGE_BYTES)
    .slice(0, MAX_IMAGE_COUNT - getDraft(context).files.length);
  for (const [index, image] of acceptedImages.entries()) {
    const file = await context.services.mediaStore.importImage(image.uri);
    if (signal.aborted) return;
    updateDraft(context, { files: [...getDraft(context).files, { ...file, mediaId: null }] });
    onProgress((index + 1) / acceptedImages.length);
  }
  const rejectedImage = images.find((image) => image.byteSize > MAX_IMAGE_BYTES);
  if (rejectedImage) throw new MediaRejectedError('imageTooLarge', rejectedImage.byteSize);
}

export async function addDraftVideo(
  context: TaskContext,
  pickedVideo: PickedMedia,
  options: TransferOptions,
): Promise<void> {
  if (!isVideoAccepted(pickedVideo)) {
    throw new MediaRejectedError('videoTooLarge', pickedVideo.byteSize);
  }
  const { video, poster } = await context.services.mediaStore.importVideo(pickedVideo.uri, options);
  if (options.signal.aborted) return;
  if (video.byteSize > MAX_VIDEO_BYTES) {
    await deleteUnusedFiles(context);
    throw new MediaRejectedError('compressedVideoTooLarge', video.byteSize);
  }
  const files = [video, poster].map((file) => ({ ...file, mediaId: null }));
  updateDraft(context, { hasVideo: true, files });
}
