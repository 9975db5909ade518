import { Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { ParentLink, type ParentLinkProps } from './parent-link';

interface PageProps {
  title: string;
  description?: string;
  parent?: ParentLinkProps;
  badge?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({
  title,
  description,
  parent,
  badge,
  actions,
  children,
}: PageProps): ReactNode {
  useDocumentTitle(`${title} · Islamic All One console`);
  return (
    <Stack gap="md" maw={1280} mx="auto">
      <Group justify="space-between" align="flex-end" mb={4}>
        <Stack gap={4} flex={description ? '1 1 320px' : '1 1 auto'}>
          {parent && <ParentLink {...parent} />}
          <Group gap="sm">
            <Title order={1} className="user-text">
              {title}
            </Title>
            {badge}
          </Group>
          {description && (
            <Text c="dimmed" size="sm">
              {description}
            </Text>
          )}
        </Stack>
        {actions && <Group gap="xs">{actions}</Group>}
      </Group>
      {children}
    </Stack>
  );
}
