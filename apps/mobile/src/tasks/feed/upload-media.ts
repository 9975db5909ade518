import { ApiError, TIMEOUT_CODE } from '@islamic-all-one/api-client';
import { SECOND_MS } from '../../domain/time';
import type { MediaStore, TransferOptions } from '../../services/feed';

const STALL_TIMEOUT_MS = 30 * SECOND_MS;

/** Resolves to the media id. An upload may take any time, but fails after 30 s without progress. */
export async function uploadMedia(
  mediaStore: MediaStore,
  fileName: string,
  options?: TransferOptions,
): Promise<string> {
  const controller = new AbortController();
  const abortUpload = (): void => controller.abort();
  options?.signal.addEventListener('abort', abortUpload);
  if (options?.signal.aborted) abortUpload();
  let stallTimer = setTimeout(abortUpload, STALL_TIMEOUT_MS);
  try {
    return await mediaStore.uploadFile(fileName, {
      signal: controller.signal,
      onProgress(progress) {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortUpload, STALL_TIMEOUT_MS);
        options?.onProgress(progress);
      },
    });
  } catch (cause) {
    if (!controller.signal.aborted || options?.signal.aborted) throw cause;
    const message = `upload made no progress for ${STALL_TIMEOUT_MS} ms`;
    throw new ApiError(message, { code: TIMEOUT_CODE, cause });
  } finally {
    clearTimeout(stallTimer);
    options?.signal.removeEventListener('abort', abortUpload);
  }
}
