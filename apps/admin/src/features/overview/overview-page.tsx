import type { Schemas } from '@islamic-all-one/api-client';
import { Grid, SegmentedControl, SimpleGrid } from '@mantine/core';
import { CheckCircleIcon, FlagIcon, PackageIcon, TagIcon, TruckIcon } from '@phosphor-icons/react';
import { lazy, type ReactNode, Suspense, useState } from 'react';
import {
  DEFAULT_SALES_DAY_COUNT,
  useModerationSummary,
  useShopOverview,
} from '../../api/use-summaries';
import { type Column, DataTable } from '../../ui/data-table';
import { Page } from '../../ui/page';
import { QueryView } from '../../ui/query-view';
import { Section } from '../../ui/section';
import { StateView } from '../../ui/state-view';
import { ProductLabel } from '../products/product-label';
import { StockBadge } from '../products/stock-badge';
import { StatCard } from './stat-card';

const SalesChart = lazy(async () => ({ default: (await import('./sales-chart')).SalesChart }));

const PERIOD_OPTIONS = [7, 30, 90].map((dayCount) => ({
  value: String(dayCount),
  label: `${dayCount} days`,
}));

const LOW_STOCK_COLUMNS: Column<Schemas['ShopAdminProduct']>[] = [
  { header: 'Product', render: (product) => <ProductLabel product={product} /> },
  { header: 'Stock', isRightAligned: true, render: ({ stock }) => <StockBadge stock={stock} /> },
];

export function OverviewPage(): ReactNode {
  const [dayCount, setDayCount] = useState(DEFAULT_SALES_DAY_COUNT);
  const query = useShopOverview(dayCount);
  const reportedCount = useModerationSummary().data?.targetCount;

  return (
    <Page title="Overview" description="What’s waiting for you, and how the shop is doing.">
      <SimpleGrid cols={{ base: 2, lg: 4 }}>
        <StatCard
          label="Orders to confirm"
          count={query.data?.placedOrderCount}
          icon={PackageIcon}
          tone="accent"
          path="/orders?status=placed"
        />
        <StatCard
          label="Orders to ship"
          count={query.data?.confirmedOrderCount}
          icon={TruckIcon}
          tone="info"
          path="/orders?status=confirmed"
        />
        <StatCard
          label="Reports to review"
          count={reportedCount}
          icon={FlagIcon}
          tone="danger"
          path="/reports"
        />
        <StatCard
          label="Low in stock"
          count={query.data?.lowStockCount}
          icon={TagIcon}
          tone="primary"
          path="/products?view=low-stock"
        />
      </SimpleGrid>
      <Grid>
        <Grid.Col span={{ base: 12, lg: 7.5 }}>
          <Section
            title="Sales"
            description="Cancelled orders are left out."
            action={
              <SegmentedControl
                aria-label="Period"
                data={PERIOD_OPTIONS}
                value={String(dayCount)}
                onChange={(value) => setDayCount(Number(value))}
              />
            }
          >
            <QueryView query={query}>
              {(overview) => (
                <Suspense>
                  <SalesChart overview={overview} />
                </Suspense>
              )}
            </QueryView>
          </Section>
        </Grid.Col>
        <Grid.Col span={{ base: 12, lg: 4.5 }}>
          <Section title="Low in stock" isFlush>
            <QueryView query={query}>
              {({ lowStockProducts }) =>
                lowStockProducts.length === 0 ? (
                  <StateView
                    icon={CheckCircleIcon}
                    title="Everything is in stock"
                    message="Products with five or fewer left appear here."
                  />
                ) : (
                  <DataTable
                    label="Low in stock"
                    columns={LOW_STOCK_COLUMNS}
                    rows={lowStockProducts}
                    getKey={({ id }) => id}
                  />
                )
              }
            </QueryView>
          </Section>
        </Grid.Col>
      </Grid>
    </Page>
  );
}
