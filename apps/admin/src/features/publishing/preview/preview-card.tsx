import { Paper, Stack } from '@mantine/core';
import type { ReactNode } from 'react';

export function PreviewCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Paper withBorder radius={20} p="md">
      <Stack gap="xs">{children}</Stack>
    </Paper>
  );
}
