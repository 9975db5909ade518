import { useQuery } from '@tanstack/react-query';
import type { Translation } from '../../../domain/quran-translation';
import { useServices } from '../../../services';
import {
  downloadedTranslationsTable,
  selectedTranslationIdValue,
  useRow,
  useStore,
  useValue,
} from '../../../store';
import { loadTranslation } from '../../../tasks/quran/translation-files';

interface SelectedTranslation {
  /** Null while it loads, and if none is selected or its file cannot be read. */
  translation: Translation | null;
  isLoading: boolean;
  hasFailed: boolean;
}

/** Reads the selected translation from the phone, once for all screens. */
export function useTranslation(): SelectedTranslation {
  const services = useServices();
  const store = useStore();
  const selectedId = useValue(selectedTranslationIdValue);
  const summary = useRow(downloadedTranslationsTable, selectedId ?? '');
  const { data, isLoading, isError } = useQuery({
    queryKey: ['translation-file', summary?.id, summary?.version],
    queryFn: () => (summary ? loadTranslation({ services, store }, summary.id) : null),
    enabled: summary !== undefined,
    // A missing file is looked for again after the next download.
    staleTime: ({ state }) => (state.data ? Infinity : 0),
    structuralSharing: false,
  });
  return { translation: data ?? null, isLoading, hasFailed: isError };
}
