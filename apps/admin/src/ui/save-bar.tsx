import { Box, Group, Paper, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { DiscardGuard } from './discard-guard';

interface SaveBarProps {
  isDirty: boolean;
  hasErrors: boolean;
  /** The form's buttons. */
  children: ReactNode;
}

/** Keeps a form's buttons in view, and guards its edits. */
export function SaveBar({ isDirty, hasErrors, children }: SaveBarProps): ReactNode {
  const dirtyMessage = isDirty ? 'You have unsaved changes.' : 'No unsaved changes.';
  return (
    <Box
      pos="sticky"
      bottom={0}
      pb="md"
      bg="var(--app-background)"
      bdrs="16px 16px 0 0"
      style={{ zIndex: 5 }}
    >
      <Paper withBorder shadow="md" px={{ base: 'sm', xs: 'lg' }} py="sm">
        <Group gap="xs">
          <Text
            role="status"
            size="sm"
            c={hasErrors ? 'danger' : 'dimmed'}
            visibleFrom={isDirty || hasErrors ? undefined : 'xs'}
          >
            {hasErrors ? 'Some fields need attention.' : dirtyMessage}
          </Text>
          <Group gap="xs" ml="auto">
            {children}
          </Group>
        </Group>
        <DiscardGuard isDirty={isDirty} />
      </Paper>
    </Box>
  );
}
