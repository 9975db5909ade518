import { listMissingAyahs, type Reciter, type StoredSurah } from '../../domain/recitation';
import { getActiveEntitlement } from '../billing/entitlement';
import type { TaskContext } from '../task-context';
import { getRemoteSource } from './audio-sources';
import { type AudioFailure, diagnoseAudioFailure } from './diagnose-failure';
import { createObservableState, type ObservableState } from './observable-state';

/** Left free for the store and the rest of the phone. It exceeds the size of any one ayah. */
const RESERVED_BYTES = 50_000_000;

export type DownloadFailure = AudioFailure | 'storageFull';

export interface DownloadJob {
  reciter: Reciter;
  surah: number;
}

export interface DownloadState {
  /** By reciter id and surah. A reciter is absent until `loadStoredSurahs` has read its files. */
  storedSurahs: Readonly<Record<string, ReadonlyMap<number, StoredSurah>>>;
  /** The first job is running. */
  queue: readonly DownloadJob[];
  failure: DownloadFailure | null;
}

export interface RecitationDownloader extends ObservableState<DownloadState> {
  loadStoredSurahs(reciterId: string): Promise<void>;
  /** Queues the surah's missing ayahs, so it also resumes. Resolves when its job has ended. */
  downloadSurah(reciter: Reciter, surah: number): Promise<void>;
  /** Keeps the ayahs that are complete. */
  cancelDownload(reciterId: string, surah: number): void;
  deleteSurah(reciterId: string, surah: number): Promise<void>;
  clearFailure(): void;
}

export function createRecitationDownloader(context: TaskContext): RecitationDownloader {
  const { errorReporter, recordingStore } = context.services;
  const { getState, setState, addListener } = createObservableState<DownloadState>({
    storedSurahs: {},
    queue: [],
    failure: null,
  });
  let runningJob: { job: DownloadJob; abortController: AbortController } | null = null;
  let lastJob = Promise.resolve();

  const updateState = (changes: Partial<DownloadState>): void =>
    setState({ ...getState(), ...changes });
  const clearFailure = (): void => updateState({ failure: null });
  const isStorageFull = (): boolean => recordingStore.getFreeBytes() < RESERVED_BYTES;

  function findJob(reciterId: string, surah: number): DownloadJob | undefined {
    return getState().queue.find((job) => job.reciter.id === reciterId && job.surah === surah);
  }

  function removeJob(removedJob: DownloadJob): void {
    updateState({ queue: getState().queue.filter((job) => job !== removedJob) });
  }

  function setStoredSurahs(reciterId: string, surahs: Map<number, StoredSurah>): void {
    updateState({ storedSurahs: { ...getState().storedSurahs, [reciterId]: surahs } });
  }

  async function loadStoredSurahs(reciterId: string): Promise<void> {
    const surahs = await recordingStore.listSurahs(reciterId);
    setStoredSurahs(reciterId, new Map(surahs.map((stored) => [stored.surah, stored])));
  }

  function addStoredAyah({ reciter, surah }: DownloadJob, ayah: number, sizeBytes: number): void {
    const surahs = new Map(getState().storedSurahs[reciter.id]);
    const stored = surahs.get(surah) ?? { surah, ayahs: [], sizeBytes: 0 };
    surahs.set(surah, {
      surah,
      ayahs: [...stored.ayahs, ayah],
      sizeBytes: stored.sizeBytes + sizeBytes,
    });
    setStoredSurahs(reciter.id, surahs);
  }

  async function downloadMissingAyahs(
    job: DownloadJob,
    signal: AbortSignal,
  ): Promise<DownloadFailure | null> {
    const { reciter, surah } = job;
    try {
      if (!getState().storedSurahs[reciter.id]) await loadStoredSurahs(reciter.id);
      const stored = getState().storedSurahs[reciter.id]?.get(surah);
      for (const ayah of listMissingAyahs(reciter, surah, stored)) {
        if (signal.aborted) break;
        if (!getActiveEntitlement(context)) return 'premiumRequired';
        if (isStorageFull()) return 'storageFull';
        const source = await getRemoteSource(context, reciter, { surah, ayah });
        const recording = { reciterId: reciter.id, surah, ayah };
        addStoredAyah(job, ayah, await recordingStore.downloadFile(recording, source, signal));
      }
      return null;
    } catch {
      if (signal.aborted) return null;
      return isStorageFull() ? 'storageFull' : diagnoseAudioFailure(context, reciter.id);
    }
  }

  /** A rejection would also reject every job that is chained after it. */
  function handleUnexpectedError(error: unknown): DownloadFailure {
    errorReporter.reportError(error);
    return 'unavailable';
  }

  async function runJob(job: DownloadJob): Promise<void> {
    if (!getState().queue.includes(job)) return;
    runningJob = { job, abortController: new AbortController() };
    const failure = await downloadMissingAyahs(job, runningJob.abortController.signal).catch(
      handleUnexpectedError,
    );
    runningJob = null;
    // The remaining jobs would fail for the same reason.
    if (failure) updateState({ queue: [], failure });
    else removeJob(job);
  }

  return {
    getState,
    addListener,
    loadStoredSurahs,
    clearFailure,
    downloadSurah(reciter, surah) {
      if (findJob(reciter.id, surah)) return lastJob;
      const job = { reciter, surah };
      updateState({ queue: [...getState().queue, job], failure: null });
      lastJob = lastJob.then(() => runJob(job));
      return lastJob;
    },
    cancelDownload(reciterId, surah) {
      const job = findJob(reciterId, surah);
      if (!job) return;
      if (runningJob?.job === job) runningJob.abortController.abort();
      removeJob(job);
    },
    async deleteSurah(reciterId, surah) {
      await recordingStore.deleteSurah(reciterId, surah);
      const surahs = new Map(getState().storedSurahs[reciterId]);
      surahs.delete(surah);
      setStoredSurahs(reciterId, surahs);
      clearFailure();
    },
  };
}
