import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import logoUrl from '../assets/logo.svg';

export function Brand(): ReactNode {
  return (
    <Group gap="sm" wrap="nowrap">
      <img src={logoUrl} alt="" width={38} height={38} />
      <div>
        <Text fw={600} lh={1.2}>
          Islamic All One
        </Text>
        <Text size="xs" c="dimmed">
          Operator console
        </Text>
      </div>
    </Group>
  );
}
