import { Button, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFilters } from './use-filters';

interface FilterTabsProps {
  name: string;
  label: string;
  /** The empty value is the default. */
  labelByValue: Record<string, string>;
}

export function FilterTabs({ name, label, labelByValue }: FilterTabsProps): ReactNode {
  const { getFilter, setFilter } = useFilters();
  return (
    <Group role="group" aria-label={label} gap={8}>
      {Object.entries(labelByValue).map(([value, valueLabel]) => {
        const isSelected = value === getFilter(name);
        return (
          <Button
            key={value}
            radius="xl"
            h={32}
            px="md"
            fw={500}
            variant={isSelected ? 'filled' : 'default'}
            aria-pressed={isSelected}
            onClick={() => setFilter(name, value)}
          >
            {valueLabel}
          </Button>
        );
      })}
    </Group>
  );
}
