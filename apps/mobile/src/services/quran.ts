import type { Translation, TranslationSummary } from '../domain/quran-translation';
import type { Reciter, Recording, StoredSurah } from '../domain/recitation';
import type { Unsubscribe } from './core';

export interface AudioSource {
  uri: string;
  headers?: Record<string, string>;
}

/** The server's reciters and translations. */
export interface QuranCatalog {
  listReciters(): Promise<Reciter[]>;
  listTranslations(): Promise<TranslationSummary[]>;
  getTranslation(id: string): Promise<Translation>;
  /** `accessToken` is the entitlement's, and is needed for a premium reciter only. */
  getAudioSource(recording: Recording, accessToken: string | null): AudioSource;
}

export interface AudioTrack {
  source: AudioSource;
  /** Shown on the lock screen. */
  title: string;
  artist: string;
  rate: number;
}

/** `paused` and `playing` also come from the lock screen. `replaced`: another track has started. */
export type AudioEvent = 'playing' | 'paused' | 'finished' | 'failed' | 'replaced';

/** Controls one track. After `stop` or `replaced`, its methods do nothing and it emits no event. */
export interface AudioPlayback {
  pause(): void;
  resume(): void;
  setRate(rate: number): void;
  /** Also removes the lock-screen controls. */
  stop(): void;
}

/** Plays one track at a time, also with the screen off. */
export interface AudioPlayer {
  play(track: AudioTrack, listener: (event: AudioEvent) => void): AudioPlayback;
  /** Ends the active track with `replaced`, so that another sound, such as speech, can start. */
  interrupt(): void;
  /** Buffers the source that is likely to play next. A failure shows only if it is then played. */
  preload(source: AudioSource): void;
}

/** Downloaded recordings. The files are the only record, because no OS backup includes them. */
export interface RecordingStore {
  listSurahs(reciterId: string): Promise<StoredSurah[]>;
  /** Resolves to null if the recording is not on the phone. */
  findFileUri(recording: Recording): Promise<string | null>;
  /** Resolves to the size in bytes. The file appears only once it is complete. */
  downloadFile(recording: Recording, source: AudioSource, signal: AbortSignal): Promise<number>;
  deleteSurah(reciterId: string, surah: number): Promise<void>;
  getFreeBytes(): number;
}

export interface WakeLock {
  /** Keeps the screen on until the returned function is called. */
  acquire(): Unsubscribe;
}

export interface QuranServices {
  quranCatalog: QuranCatalog;
  audioPlayer: AudioPlayer;
  recordingStore: RecordingStore;
  wakeLock: WakeLock;
}
