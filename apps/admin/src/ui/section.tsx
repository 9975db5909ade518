import { Box, Group, Paper, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';

interface SectionProps {
  title: string;
  description?: string;
  action?: ReactNode;
  /** Lets a table reach the edges. */
  isFlush?: boolean;
  children: ReactNode;
}

export function Section({
  title,
  description,
  action,
  isFlush = false,
  children,
}: SectionProps): ReactNode {
  return (
    <Paper component="section" aria-label={title} withBorder>
      <Group justify="space-between" p="lg" pb={isFlush ? 'xs' : 0}>
        <Box flex="1 1 200px">
          <Title order={2}>{title}</Title>
          {description && (
            <Text c="dimmed" size="sm">
              {description}
            </Text>
          )}
        </Box>
        {action}
      </Group>
      {isFlush ? (
        children
      ) : (
        <Stack p="lg" pt="md">
          {children}
        </Stack>
      )}
    </Paper>
  );
}
