import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import { formatNumber } from '../../ui/format';

/** Matches `lowStockThreshold` on the server. */
const LOW_STOCK_THRESHOLD = 5;

export function StockBadge({ stock }: { stock: number }): ReactNode {
  if (stock === 0) return <Badge color="danger">Sold out</Badge>;
  if (stock <= LOW_STOCK_THRESHOLD) return <Badge color="accent">{stock} left</Badge>;
  return formatNumber(stock);
}
