import { readData } from '@islamic-all-one/api-client';
import { Button, Text, TextInput } from '@mantine/core';
import { DownloadSimpleIcon, PackageIcon } from '@phosphor-icons/react';
import type { ReactNode } from 'react';
import { api } from '../../api/client';
import { usePagedQuery } from '../../api/use-paged-query';
import type { Column } from '../../ui/data-table';
import { FilterTabs } from '../../ui/filter-tabs';
import { formatDateTime, formatMoney } from '../../ui/format';
import { NoMatchView } from '../../ui/no-match-view';
import { Page } from '../../ui/page';
import { PagedTable } from '../../ui/paged-table';
import { RowLink } from '../../ui/row-link';
import { SearchField } from '../../ui/search-field';
import { StateView } from '../../ui/state-view';
import { useFilters } from '../../ui/use-filters';
import { countItems, type Order, type OrderStatus, STATUS_LABELS } from './order';
import { StatusBadge } from './status-badge';

const DATE_FILTERS = [
  { name: 'from', label: 'From' },
  { name: 'to', label: 'To' },
];

const COLUMNS: Column<Order>[] = [
  {
    header: 'Order',
    render: ({ id, number }) => <RowLink to={`/orders/${id}`}>#{number}</RowLink>,
  },
  {
    header: 'Placed',
    render: ({ createdAt }) => (
      <Text inherit c="dimmed">
        {formatDateTime(createdAt)}
      </Text>
    ),
  },
  {
    header: 'Shopper',
    render: ({ name }) => <bdi className="user-text">{name || 'Deleted account'}</bdi>,
  },
  { header: 'Phone', narrowDisplay: 'hidden', render: ({ phone }) => phone },
  { header: 'Status', render: ({ status }) => <StatusBadge status={status} /> },
  { header: 'Items', narrowDisplay: 'hidden', isRightAligned: true, render: countItems },
  {
    header: 'Total',
    isRightAligned: true,
    render: ({ total, currency }) => formatMoney(total, currency),
  },
];

/** Returns the local midnight `dayOffset` days after `isoDate`, or undefined if `isoDate` is not a date. */
function getDayStart(isoDate: string, dayOffset = 0): string | undefined {
  const date = new Date(`${isoDate}T00:00`);
  date.setDate(date.getDate() + dayOffset);
  return Number.isNaN(date.getTime()) ? undefined : date.toISOString();
}

export function OrdersPage(): ReactNode {
  const { getFilter, setFilter, hasFilters } = useFilters();
  const filter = {
    status: (getFilter('status') || undefined) as OrderStatus | undefined,
    search: getFilter('search').trim(),
    createdFrom: getDayStart(getFilter('from')),
    createdBefore: getDayStart(getFilter('to'), 1),
  };
  const list = usePagedQuery(['orders', filter], (page) =>
    readData(api.GET('/admin/orders', { params: { query: { ...filter, ...page } } })),
  );
  const exportQuery = new URLSearchParams(
    Object.entries(filter).flatMap(([name, value]) => (value ? [[name, value]] : [])),
  );

  return (
    <Page
      title="Orders"
      actions={
        <Button
          component="a"
          href={`/admin/orders/export?${exportQuery}`}
          download
          variant="default"
          leftSection={<DownloadSimpleIcon />}
        >
          Export CSV
        </Button>
      }
    >
      <FilterTabs name="status" label="Status" labelByValue={{ '': 'All', ...STATUS_LABELS }} />
      <PagedTable
        label="Orders"
        list={list}
        columns={COLUMNS}
        toolbar={
          <>
            <SearchField label="Search by number, name, phone or tracking number" />
            {DATE_FILTERS.map(({ name, label }) => (
              <TextInput
                key={name}
                type="date"
                aria-label={label}
                max="9998-12-31"
                w={{ base: '100%', xs: 'auto' }}
                leftSection={
                  <Text size="sm" c="dimmed">
                    {label}
                  </Text>
                }
                leftSectionWidth={54}
                value={getFilter(name)}
                onChange={({ target }) => setFilter(name, target.value)}
              />
            ))}
          </>
        }
        emptyView={
          hasFilters ? (
            <NoMatchView />
          ) : (
            <StateView
              icon={PackageIcon}
              title="No orders yet"
              message="Orders appear here as shoppers place them in the app."
            />
          )
        }
      />
    </Page>
  );
}
