import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { MagnifyingGlassIcon } from '@phosphor-icons/react';
import { type ReactNode, useState } from 'react';
import { useFilters } from './use-filters';

const DEBOUNCE_MS = 250;
const MAX_SEARCH_LENGTH = 100;

/** Edits the `search` filter. */
export function SearchField({ label }: { label: string }): ReactNode {
  const { getFilter, setFilter } = useFilters();
  const [pendingText, setPendingText] = useState<string | null>(null);
  const applySearch = useDebouncedCallback((text: string) => {
    setFilter('search', text);
    setPendingText(null);
  }, DEBOUNCE_MS);

  return (
    <TextInput
      type="search"
      aria-label={label}
      placeholder={label}
      leftSection={<MagnifyingGlassIcon />}
      maxLength={MAX_SEARCH_LENGTH}
      flex="1 1 260px"
      value={pendingText ?? getFilter('search')}
      onChange={({ target }) => {
        setPendingText(target.value);
        applySearch(target.value);
      }}
    />
  );
}
