import type { Schemas } from '@islamic-all-one/api-client';
import { Avatar, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';

export function MemberLabel({ member }: { member: Schemas['FeedMember'] }): ReactNode {
  const { displayName, email, avatarUrl } = member;
  return (
    <Group gap="sm" wrap="nowrap">
      <Avatar
        src={avatarUrl && `${avatarUrl}/thumbnail`}
        alt=""
        name={displayName || email}
        color="primary"
      />
      <div className="user-text">
        <Text size="sm" fw={600}>
          <bdi>{displayName || 'No name yet'}</bdi>
        </Text>
        <Text size="xs" c="dimmed">
          {email}
        </Text>
      </div>
    </Group>
  );
}
