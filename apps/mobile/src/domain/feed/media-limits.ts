import { SECOND_MS } from '../time';

const MEGABYTE = 1024 * 1024;

export const MAX_IMAGE_COUNT = 4;
export const MAX_IMAGE_BYTES = 10 * MEGABYTE;
export const MAX_VIDEO_BYTES = 50 * MEGABYTE;
const MAX_VIDEO_DURATION_MS = 60 * SECOND_MS;

export type MediaRejection = 'imageTooLarge' | 'videoTooLarge' | 'compressedVideoTooLarge';

export class MediaRejectedError extends Error {
  constructor(
    readonly rejection: MediaRejection,
    byteSize: number,
  ) {
    super(`media of ${byteSize} bytes was rejected: ${rejection}`);
  }
}

/** A video passes if it is short enough or small enough. A null `durationMs` is unknown. */
export function isVideoAccepted(video: { byteSize: number; durationMs: number | null }): boolean {
  const isShort = video.durationMs !== null && video.durationMs <= MAX_VIDEO_DURATION_MS;
  return isShort || video.byteSize <= MAX_VIDEO_BYTES;
}
