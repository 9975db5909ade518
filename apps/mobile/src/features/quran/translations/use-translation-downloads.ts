import { useState } from 'react';
import { useServices } from '../../../services';
import { useStore } from '../../../store';
import {
  downloadTranslation,
  type TranslationFailure,
} from '../../../tasks/quran/translation-files';
import { useRunAction } from '../../../ui';

export type DownloadStatus = 'downloading' | TranslationFailure | null;

interface TranslationDownloads {
  statusById: Readonly<Record<string, DownloadStatus>>;
  startDownload(translationId: string): void;
}

/** Holds the status of each download for a list, whose rows unmount as it scrolls. */
export function useTranslationDownloads(): TranslationDownloads {
  const services = useServices();
  const store = useStore();
  const runAction = useRunAction();
  const [statusById, setStatusById] = useState<Record<string, DownloadStatus>>({});

  async function runDownload(translationId: string): Promise<void> {
    const setStatus = (status: DownloadStatus): void =>
      setStatusById((current) => ({ ...current, [translationId]: status }));
    setStatus('downloading');
    setStatus(await downloadTranslation({ services, store }, translationId));
  }

  return { statusById, startDownload: (id) => runAction(() => runDownload(id)) };
}
