import { SPOKEN_TEXT_IDS } from '@islamic-all-one/content';
import { Stack } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Page } from '../../../ui/page';
import { QueryView } from '../../../ui/query-view';
import { fetchItems } from '../content-api';
import { ClipCard } from './clip-card';

export function ClipsPage(): ReactNode {
  const query = useQuery({
    queryKey: ['clips'],
    queryFn: () => fetchItems('clip', [...SPOKEN_TEXT_IDS]),
  });
  return (
    <Page
      title="Guide audio"
      description="Recordings for the steps of the prayer guides: MP3 or M4A, up to 20 MB. Without one, the phone reads the words in its own voice."
    >
      <QueryView query={query}>
        {(items) => (
          <Stack gap="xs">
            {items.map((item) => (
              <ClipCard key={item.id} item={item} />
            ))}
          </Stack>
        )}
      </QueryView>
    </Page>
  );
}
