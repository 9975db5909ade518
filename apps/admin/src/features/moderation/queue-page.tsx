import { readData } from '@islamic-all-one/api-client';
import { Paper } from '@mantine/core';
import { ShieldCheckIcon } from '@phosphor-icons/react';
import type { ReactNode } from 'react';
import { api } from '../../api/client';
import { usePagedQuery } from '../../api/use-paged-query';
import { Page } from '../../ui/page';
import { Pager } from '../../ui/pager';
import { QueryView } from '../../ui/query-view';
import { StateView } from '../../ui/state-view';
import { QueueCard } from './queue-card';

export function QueuePage(): ReactNode {
  const list = usePagedQuery(['moderation-queue'], (query) =>
    readData(api.GET('/admin/moderation/queue', { params: { query } })),
  );
  return (
    <Page
      title="Reports"
      description="Oldest first. Three reports hide a post or a comment until you decide."
    >
      <QueryView query={list.query}>
        {({ items }) =>
          items.length === 0 ? (
            <Paper withBorder>
              <StateView
                icon={ShieldCheckIcon}
                title="Nothing to review"
                message="Posts, comments and profiles appear here when members report them."
              />
            </Paper>
          ) : (
            items.map((item) => <QueueCard key={item.targetId} item={item} />)
          )
        }
      </QueryView>
      <Pager list={list} />
    </Page>
  );
}
