import { hasErrorCode, readData, type Schemas } from '@islamic-all-one/api-client';
import type { DraftFile } from '../../domain/feed';
import type { TransferOptions } from '../../services/feed';
import type { TaskContext } from '../task-context';
import { discardDraft, getDraft, updateDraft } from './post-draft';
import { uploadMedia } from './upload-media';

type Post = Schemas['FeedPost'];

/** Uploads the draft's files, creates its post and discards it. A failure keeps the draft. */
export async function publishDraft(context: TaskContext, options: TransferOptions): Promise<Post> {
  // After a crash, a retry must find the idempotency key on disk.
  await context.store.writer.flush();
  let post: Post;
  try {
    post = await createPost(context, await uploadFiles(context, options), options.signal);
  } catch (error) {
    if (!hasErrorCode(error, 'media_unavailable')) throw error;
    // The server deletes an upload that no post has used within a day.
    const files = getDraft(context).files.map((file) => ({ ...file, mediaId: null }));
    updateDraft(context, { files });
    post = await createPost(context, await uploadFiles(context, options), options.signal);
  }
  await discardDraft(context).catch(context.services.errorReporter.reportError);
  return post;
}

function sumByteSizes(files: DraftFile[]): number {
  return files.reduce((total, file) => total + file.byteSize, 0);
}

/** Resolves to the media ids, in order. Each is saved at once, so that a retry skips its file. */
async function uploadFiles(
  context: TaskContext,
  { signal, onProgress }: TransferOptions,
): Promise<string[]> {
  const files = [...getDraft(context).files];
  const totalBytes = sumByteSizes(files);
  const mediaIds: string[] = [];
  for (const [index, file] of files.entries()) {
    const sentBytes = sumByteSizes(files.slice(0, index));
    const mediaId =
      file.mediaId ??
      (await uploadMedia(context.services.mediaStore, file.fileName, {
        signal,
        onProgress: (progress) => onProgress((sentBytes + progress * file.byteSize) / totalBytes),
      }));
    mediaIds.push(mediaId);
    files[index] = { ...file, mediaId };
    updateDraft(context, { files });
  }
  return mediaIds;
}

async function createPost(
  context: TaskContext,
  mediaIds: string[],
  signal: AbortSignal,
): Promise<Post> {
  const { api } = context.services;
  const draft = getDraft(context);
  const text = draft.text.trim();
  const [videoId, posterId] = draft.hasVideo ? mediaIds : [];
  const media = videoId && posterId ? { video: { id: videoId, posterId } } : { imageIds: mediaIds };
  const body = { idempotencyKey: draft.idempotencyKey, text, ...media };
  const post = await readData(api.POST('/posts', { body, signal }));

  // A post that differs comes from an attempt whose response was lost before the draft changed.
  const params = { path: { id: post.id } };
  if (post.media.map(({ id }) => id).join() !== mediaIds.join()) {
    await readData(api.DELETE('/posts/{id}', { params, signal }));
    return readData(api.POST('/posts', { body, signal }));
  }
  if (post.text === text) return post;
  return readData(api.PATCH('/posts/{id}', { params, body: { text }, signal }));
}
