import type { Schemas } from '@islamic-all-one/api-client';
import { BarChart } from '@mantine/charts';
import { Group, Text } from '@mantine/core';
import { ChartBarIcon } from '@phosphor-icons/react';
import type { ReactNode } from 'react';
import { formatCount, formatDay, formatMoney, formatNumber } from '../../ui/format';
import { StateView } from '../../ui/state-view';

export function SalesChart({ overview }: { overview: Schemas['ShopOverview'] }): ReactNode {
  const { dailySales, currency } = overview;
  const days = dailySales.map(({ date, total }) => ({
    day: formatDay(date),
    total: Number(total),
  }));
  const salesTotal = days.reduce((sum, { total }) => sum + total, 0);
  const orderCount = dailySales.reduce((sum, day) => sum + day.orderCount, 0);

  if (orderCount === 0) {
    return (
      <StateView
        icon={ChartBarIcon}
        title="No sales in these days"
        message="Each order appears here on the day it’s placed."
      />
    );
  }
  return (
    <>
      <Group align="baseline" gap="sm">
        <Text fz={32} fw={600} lh={1.1}>
          {formatMoney(salesTotal, currency)}
        </Text>
        <Text c="dimmed" size="sm">
          from {formatCount(orderCount, 'order')}
        </Text>
      </Group>
      <BarChart
        h={300}
        data={days}
        dataKey="day"
        series={[{ name: 'total', label: 'Sales', color: 'primary' }]}
        tickLine="none"
        gridProps={{ yAxisId: 'left' }}
        textColor="var(--mantine-color-dimmed)"
        barProps={{ radius: [4, 4, 0, 0] }}
        barChartProps={{ title: 'Sales for each day' }}
        xAxisProps={{ minTickGap: 32 }}
        yAxisProps={{
          width: 44,
          tickFormatter: (total: number) => formatNumber(total, { notation: 'compact' }),
        }}
        valueFormatter={(total) => formatMoney(total, currency)}
      />
    </>
  );
}
