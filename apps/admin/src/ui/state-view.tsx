import { Stack, Text, ThemeIcon } from '@mantine/core';
import type { Icon } from '@phosphor-icons/react';
import type { ReactNode } from 'react';
import type { Tone } from './theme';

interface StateViewProps {
  icon: Icon;
  title: string;
  message: string;
  tone?: Tone;
  action?: ReactNode;
}

/** An empty or an error state. */
export function StateView({
  icon: StateIcon,
  title,
  message,
  tone = 'primary',
  action,
}: StateViewProps): ReactNode {
  return (
    <Stack
      align="center"
      gap={6}
      px="lg"
      py={56}
      ta="center"
      role={tone === 'danger' ? 'alert' : undefined}
    >
      <ThemeIcon variant="light" color={tone} size={64} radius="lg" mb="xs">
        <StateIcon size={32} weight="duotone" />
      </ThemeIcon>
      <Text fw={600}>{title}</Text>
      <Text c="dimmed" size="sm" maw={440} style={{ textWrap: 'balance' }} mb={action ? 'xs' : 0}>
        {message}
      </Text>
      {action}
    </Stack>
  );
}
