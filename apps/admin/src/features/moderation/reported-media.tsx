import type { Schemas } from '@islamic-all-one/api-client';
import { Box, Group, Image } from '@mantine/core';
import type { ReactNode } from 'react';

export function ReportedMedia({ item }: { item: Schemas['FeedQueueItem'] }): ReactNode {
  if (item.mediaType === 'video') {
    const [video, poster] = item.media;
    return (
      <Box
        component="video"
        controls
        preload="none"
        src={video?.url}
        poster={poster?.url}
        aria-label="Reported video"
        w="100%"
        maw={420}
        mah={320}
        bdrs="md"
      />
    );
  }
  const avatarUrls =
    item.targetType === 'user' && item.author.avatarUrl ? [item.author.avatarUrl] : [];
  const imageUrls = [...avatarUrls, ...item.media.map(({ url }) => url)];
  if (imageUrls.length === 0) return null;
  return (
    <Group gap="xs">
      {imageUrls.map((url, index) => (
        <a key={url} href={url} target="_blank" rel="noreferrer">
          <Image
            src={`${url}/thumbnail`}
            alt={`Open reported photo ${index + 1} at full size`}
            h={160}
            w="auto"
            radius="md"
          />
        </a>
      ))}
    </Group>
  );
}
