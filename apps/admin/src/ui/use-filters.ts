import { useSearchParams } from 'react-router';

interface Filters {
  getFilter(name: string): string;
  /** An empty `value` removes the filter. */
  setFilter(name: string, value: string): void;
  clearFilters(): void;
  hasFilters: boolean;
}

/** Keeps a list's filters in the URL, so that a link, a reload and Back preserve them. */
export function useFilters(): Filters {
  const [parameters, setParameters] = useSearchParams();

  function setFilter(name: string, value: string): void {
    const nextParameters = new URLSearchParams(location.search);
    if (value) nextParameters.set(name, value);
    else nextParameters.delete(name);
    setParameters(nextParameters, { replace: true, flushSync: true });
  }

  return {
    getFilter: (name) => parameters.get(name) ?? '',
    setFilter,
    clearFilters: () => setParameters({}),
    hasFilters: parameters.size > 0,
  };
}
