import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../../services';
import { fetchImportSummary, syncContent } from '../../../tasks/sync-content';
import { useShowError } from '../../api';
import { CONTENT_QUERY_KEY, reloadContent } from '../content-queries';

const SUMMARY_QUERY_KEY = [CONTENT_QUERY_KEY, 'import-summary'];
const DOWNLOAD_MUTATION_KEY = ['hadith-download'];

interface DownloadRequest {
  hadithCount: number;
  abortController: AbortController;
}

interface HadithDownload {
  /** What the server has and this phone lacks. Zero until the server has answered. */
  remaining: { hadithCount: number; byteCount: number };
  /** From 0 to 1, or null while no download runs. */
  progress: number | null;
  startDownload(): void;
  stopDownload(): void;
}

/** The download of imported hadith. It outlives the screen, and resumes where it stopped. */
export function useHadithDownload(): HadithDownload {
  const services = useServices();
  const queryClient = useQueryClient();
  const showError = useShowError();
  const { data: remaining = { hadithCount: 0, byteCount: 0 } } = useQuery({
    queryKey: SUMMARY_QUERY_KEY,
    queryFn: () => fetchImportSummary(services),
  });
  const { mutate } = useMutation({
    mutationKey: DOWNLOAD_MUTATION_KEY,
    mutationFn: ({ abortController }: DownloadRequest) =>
      syncContent(services, {
        includesImports: true,
        signal: abortController.signal,
        onPageStored: () => void queryClient.invalidateQueries({ queryKey: SUMMARY_QUERY_KEY }),
      }),
    onError(error, { abortController }) {
      if (!abortController.signal.aborted) showError(error);
    },
    onSettled: () => reloadContent(queryClient),
  });
  const [request] = useMutationState({
    filters: { mutationKey: DOWNLOAD_MUTATION_KEY, status: 'pending' },
    select: ({ state }) => state.variables as DownloadRequest,
  });

  return {
    remaining,
    progress: request ? Math.max(1 - remaining.hadithCount / request.hadithCount, 0) : null,
    startDownload: () =>
      mutate({ hadithCount: remaining.hadithCount, abortController: new AbortController() }),
    stopDownload: () => request?.abortController.abort(),
  };
}
