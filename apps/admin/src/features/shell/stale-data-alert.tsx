import { Alert } from '@mantine/core';
import { CloudWarningIcon } from '@phosphor-icons/react';
import type { ReactNode } from 'react';
import { describeError } from '../../api/describe-error';
import { isSessionError } from '../../api/query-client';
import { useModerationSummary } from '../../api/use-summaries';

/** A page keeps its data when a refresh fails. The summary refreshes on every page, so its failure stands for theirs. */
export function StaleDataAlert(): ReactNode {
  const { isRefetchError, error } = useModerationSummary();
  if (!isRefetchError || isSessionError(error)) return null;
  return (
    <Alert
      color="accent"
      icon={<CloudWarningIcon />}
      title="This page may be out of date"
      maw={1280}
      mx="auto"
      mb="md"
    >
      {describeError(error)}
    </Alert>
  );
}
