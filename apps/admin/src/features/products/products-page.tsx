import { readData, type Schemas } from '@islamic-all-one/api-client';
import { Button, NativeSelect, Text } from '@mantine/core';
import { PlusIcon, TagIcon, UploadSimpleIcon } from '@phosphor-icons/react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { api } from '../../api/client';
import { usePagedQuery } from '../../api/use-paged-query';
import type { Column } from '../../ui/data-table';
import { FilterTabs } from '../../ui/filter-tabs';
import { formatMoney, listOptions } from '../../ui/format';
import { NoMatchView } from '../../ui/no-match-view';
import { Page } from '../../ui/page';
import { PagedTable } from '../../ui/paged-table';
import { SearchField } from '../../ui/search-field';
import { StateView } from '../../ui/state-view';
import { useFilters } from '../../ui/use-filters';
import { type Category, CATEGORY_LABELS } from './categories';
import { ProductLabel } from './product-label';
import { StockBadge } from './stock-badge';

const COLUMNS: Column<Schemas['ShopAdminProduct']>[] = [
  { header: 'Product', render: (product) => <ProductLabel product={product} /> },
  {
    header: 'Product code',
    narrowDisplay: 'hidden',
    render: ({ sku }) => (
      <Text inherit c="dimmed">
        {sku}
      </Text>
    ),
  },
  {
    header: 'Category',
    narrowDisplay: 'hidden',
    render: ({ category }) => CATEGORY_LABELS[category],
  },
  {
    header: 'Price',
    isRightAligned: true,
    render: ({ price, currency }) => formatMoney(price, currency),
  },
  {
    header: 'Stock',
    narrowDisplay: 'labelled',
    isRightAligned: true,
    render: ({ stock }) => <StockBadge stock={stock} />,
  },
];

export function ProductsPage(): ReactNode {
  const { getFilter, setFilter, hasFilters } = useFilters();
  const filter = {
    search: getFilter('search').trim(),
    category: (getFilter('category') || undefined) as Category | undefined,
    isLowStock: getFilter('view') === 'low-stock',
    isArchived: getFilter('view') === 'archived',
  };
  const list = usePagedQuery(['products', filter], (page) =>
    readData(api.GET('/admin/products', { params: { query: { ...filter, ...page } } })),
  );

  return (
    <Page
      title="Products"
      actions={
        <>
          <Button component={Link} to="import" variant="default" leftSection={<UploadSimpleIcon />}>
            Import CSV
          </Button>
          <Button component={Link} to="new" leftSection={<PlusIcon />}>
            New product
          </Button>
        </>
      }
    >
      <FilterTabs
        name="view"
        label="Show"
        labelByValue={{ '': 'On sale', 'low-stock': 'Low in stock', archived: 'Archived' }}
      />
      <PagedTable
        label="Products"
        list={list}
        columns={COLUMNS}
        toolbar={
          <>
            <SearchField label="Search by name or product code" />
            <NativeSelect
              aria-label="Category"
              data={listOptions({ '': 'All categories', ...CATEGORY_LABELS })}
              value={getFilter('category')}
              onChange={({ target }) => setFilter('category', target.value)}
            />
          </>
        }
        emptyView={
          hasFilters ? (
            <NoMatchView />
          ) : (
            <StateView
              icon={TagIcon}
              title="No products yet"
              message="Add one with New product, or import a spreadsheet of them."
            />
          )
        }
      />
    </Page>
  );
}
