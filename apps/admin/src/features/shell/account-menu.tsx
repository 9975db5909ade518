import { readData } from '@islamic-all-one/api-client';
import {
  ActionIcon,
  Group,
  Text,
  Tooltip,
  useComputedColorScheme,
  useMantineColorScheme,
} from '@mantine/core';
import { MoonIcon, SignOutIcon, SunIcon } from '@phosphor-icons/react';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api } from '../../api/client';
import { useOperator } from '../session/use-operator';

export function AccountMenu(): ReactNode {
  const email = useOperator().data?.email;
  const { toggleColorScheme } = useMantineColorScheme();
  const isDark = useComputedColorScheme() === 'dark';
  const schemeLabel = isDark ? 'Use light colours' : 'Use dark colours';
  const signOut = useMutation({
    mutationFn: () => readData(api.DELETE('/auth/console-session')),
    // A page load drops every cached order and report.
    onSuccess: () => location.assign(import.meta.env.BASE_URL),
  });

  return (
    <Group gap={2} p="sm" pl="lg" wrap="nowrap">
      <Text size="xs" c="dimmed" flex={1} truncate title={email}>
        {email}
      </Text>
      <Tooltip label={schemeLabel}>
        <ActionIcon
          variant="subtle"
          color="neutral"
          size={34}
          aria-label={schemeLabel}
          onClick={toggleColorScheme}
        >
          {isDark ? <SunIcon /> : <MoonIcon />}
        </ActionIcon>
      </Tooltip>
      <Tooltip label="Sign out">
        <ActionIcon
          variant="subtle"
          color="neutral"
          size={34}
          aria-label="Sign out"
          loading={signOut.isPending}
          onClick={() => signOut.mutate()}
        >
          <SignOutIcon />
        </ActionIcon>
      </Tooltip>
    </Group>
  );
}
