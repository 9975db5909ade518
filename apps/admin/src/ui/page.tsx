import { Anchor, Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { CaretLeftIcon } from '@phosphor-icons/react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

interface PageProps {
  title: string;
  description?: string;
  parent?: { label: string; path: string };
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
        <Stack gap={4} flex="1 1 320px">
          {parent && (
            <Anchor component={Link} to={parent.path} fz="sm" fw={500} w="fit-content">
              <Group component="span" gap={2}>
                <CaretLeftIcon size={14} weight="bold" />
                {parent.label}
              </Group>
            </Anchor>
          )}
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
        <Group gap="xs">{actions}</Group>
      </Group>
      {children}
    </Stack>
  );
}
