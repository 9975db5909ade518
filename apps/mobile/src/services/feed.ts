import type { ComponentType } from 'react';

/** A file of the system picker. It may disappear when the app closes. */
export interface PickedMedia {
  uri: string;
  byteSize: number;
  /** Null for an image, and for a video whose duration the picker cannot read. */
  durationMs: number | null;
}

export type MediaKind = 'image' | 'video' | 'avatar';

/** The system photo picker, which needs no permission. A cancelled pick resolves to no files. */
export interface MediaPicker {
  pickMedia(kind: MediaKind, maxCount: number): Promise<PickedMedia[]>;
}

export interface StoredMedia {
  fileName: string;
  byteSize: number;
}

export interface TransferOptions {
  /** Aborting rejects the operation. */
  signal: AbortSignal;
  /** `progress` is 0 to 1. */
  onProgress(progress: number): void;
}

/** Compresses picked files, keeps them on the phone across restarts, and uploads them. */
export interface MediaStore {
  importImage(uri: string): Promise<StoredMedia>;
  importVideo(
    uri: string,
    options: TransferOptions,
  ): Promise<{ video: StoredMedia; poster: StoredMedia }>;
  /** Resolves to an address that an image view can show. */
  resolveUri(fileName: string): Promise<string>;
  /** Sends the file to `POST /media` and resolves to its media id. */
  uploadFile(fileName: string, options: TransferOptions): Promise<string>;
  deleteFilesExcept(keptFileNames: string[]): Promise<void>;
}

export interface VideoPlayerProps {
  url: string;
  onError(): void;
}

export interface FeedServices {
  mediaPicker: MediaPicker;
  mediaStore: MediaStore;
  /** Fills its parent and plays while it is mounted. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
