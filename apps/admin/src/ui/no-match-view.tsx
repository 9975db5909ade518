import { Button } from '@mantine/core';
import { MagnifyingGlassIcon } from '@phosphor-icons/react';
import type { ReactNode } from 'react';
import { StateView } from './state-view';
import { useFilters } from './use-filters';

export function NoMatchView(): ReactNode {
  const { clearFilters } = useFilters();
  return (
    <StateView
      icon={MagnifyingGlassIcon}
      title="Nothing matches"
      message="Try another word, or clear the filters."
      action={
        <Button variant="light" onClick={clearFilters}>
          Clear filters
        </Button>
      }
    />
  );
}
