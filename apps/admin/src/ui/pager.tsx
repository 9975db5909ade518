import { Button, Group, Text } from '@mantine/core';
import { CaretLeftIcon, CaretRightIcon } from '@phosphor-icons/react';
import type { ReactNode } from 'react';
import type { PagedQuery } from '../api/use-paged-query';

export function Pager({ list }: { list: PagedQuery<unknown> }): ReactNode {
  const { query, pageNumber, showPreviousPage, showNextPage } = list;
  const hasNextPage = query.data?.nextCursor !== undefined;
  if (pageNumber === 1 && !hasNextPage) return null;
  return (
    <Group component="nav" aria-label="Pages" justify="flex-end" gap="sm">
      <Text c="dimmed" size="sm">
        Page {pageNumber}
      </Text>
      <Button
        variant="default"
        leftSection={<CaretLeftIcon size={14} />}
        disabled={pageNumber === 1}
        onClick={showPreviousPage}
      >
        Previous
      </Button>
      <Button
        variant="default"
        rightSection={<CaretRightIcon size={14} />}
        disabled={!hasNextPage}
        onClick={showNextPage}
      >
        Next
      </Button>
    </Group>
  );
}
