import { Button, Group, Skeleton, Stack } from '@mantine/core';
import { CloudWarningIcon } from '@phosphor-icons/react';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { describeError } from '../api/describe-error';
import { StateView } from './state-view';

const SKELETON_ROW_WIDTHS = ['38%', '52%', '30%', '46%', '34%'];

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Shows the loading and error states. Loaded data stays when a refresh fails, so that a form keeps its edits. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.isError) {
    return (
      <StateView
        icon={CloudWarningIcon}
        tone="danger"
        title="This couldn’t be loaded"
        message={describeError(query.error)}
        action={
          <Button variant="default" onClick={() => void query.refetch()}>
            Try again
          </Button>
        }
      />
    );
  }
  return (
    <Stack role="status" aria-label="Loading" p="lg" gap="lg">
      {SKELETON_ROW_WIDTHS.map((width) => (
        <Group key={width}>
          <Skeleton height={36} width={36} />
          <Skeleton height={14} width={width} />
          <Skeleton height={14} width={80} ml="auto" />
        </Group>
      ))}
    </Stack>
  );
}
