import { useEffect, useSyncExternalStore } from 'react';
import {
  createRecitationDownloader,
  type DownloadState,
} from '../../tasks/recitation/recitation-downloader';
import { useRunAction } from '../../ui';
import { createInstanceHook } from './create-instance-hook';

export const useDownloader = createInstanceHook(createRecitationDownloader);

/** Returns the download state, and reads the files of `reciterId` if that has not happened yet. */
export function useDownloadState(reciterId: string): DownloadState {
  const downloader = useDownloader();
  const runAction = useRunAction();
  useEffect(() => {
    if (downloader.getState().storedSurahs[reciterId]) return;
    runAction(() => downloader.loadStoredSurahs(reciterId));
  }, [downloader, reciterId, runAction]);
  return useSyncExternalStore(downloader.addListener, downloader.getState);
}
