import { Badge, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import type { ContentItem } from './content-api';
import { isShownInApp } from './content-kinds';

export function ContentStatus({
  item,
  isBundled,
}: {
  item: ContentItem;
  isBundled: boolean;
}): ReactNode {
  if (item.isWithdrawn) return <Badge color="danger">Withdrawn</Badge>;
  const isShown = isShownInApp(item, isBundled);
  const publishedLabel = isBundled ? 'Corrected' : 'Published';
  return (
    <Group gap={6} wrap="nowrap">
      {isShown &&
        (item.published === undefined ? (
          <Badge color="neutral">Built in</Badge>
        ) : (
          <Badge>{publishedLabel}</Badge>
        ))}
      {item.draft !== undefined && (
        <Badge color="accent">{isShown ? 'Draft changes' : 'Draft'}</Badge>
      )}
    </Group>
  );
}
