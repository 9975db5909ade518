import { Divider, Group, Paper } from '@mantine/core';
import type { Key, ReactNode } from 'react';
import type { PagedQuery } from '../api/use-paged-query';
import { type Column, DataTable } from './data-table';
import { Pager } from './pager';
import { QueryView } from './query-view';

interface PagedTableProps<Row> {
  label: string;
  list: PagedQuery<Row>;
  columns: Column<Row>[];
  toolbar?: ReactNode;
  emptyView: ReactNode;
}

export function PagedTable<Row extends { id: Key }>({
  label,
  list,
  columns,
  toolbar,
  emptyView,
}: PagedTableProps<Row>): ReactNode {
  return (
    <>
      <Paper withBorder style={{ overflow: 'hidden' }} aria-busy={list.query.isPlaceholderData}>
        {toolbar && (
          <>
            <Group p="md" gap="sm">
              {toolbar}
            </Group>
            <Divider />
          </>
        )}
        <QueryView query={list.query}>
          {({ items }) =>
            items.length === 0 ? (
              emptyView
            ) : (
              <DataTable label={label} columns={columns} rows={items} getKey={({ id }) => id} />
            )
          }
        </QueryView>
      </Paper>
      <Pager list={list} />
    </>
  );
}
