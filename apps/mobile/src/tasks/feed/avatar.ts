import { readData } from '@islamic-all-one/api-client';
import { storeProfile } from '../session';
import type { TaskContext } from '../task-context';
import { deleteUnusedFiles } from './post-draft';
import { uploadMedia } from './upload-media';

export async function replaceAvatar(context: TaskContext, pickedUri: string): Promise<void> {
  const { api, mediaStore } = context.services;
  const { fileName } = await mediaStore.importImage(pickedUri);
  try {
    const mediaId = await uploadMedia(mediaStore, fileName);
    storeProfile(context, await readData(api.PUT('/me/avatar', { body: { mediaId } })));
  } finally {
    await deleteUnusedFiles(context);
  }
}

export async function removeAvatar(context: TaskContext): Promise<void> {
  storeProfile(context, await readData(context.services.api.DELETE('/me/avatar')));
}
