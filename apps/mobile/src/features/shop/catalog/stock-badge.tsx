import type { ReactNode } from 'react';
import { LOW_STOCK_THRESHOLD } from '../../../domain/shop';
import { useLocalization } from '../../../i18n';
import { Badge } from '../../../ui';

export function StockBadge({ stock }: { stock: number }): ReactNode {
  const { t } = useLocalization();
  if (stock === 0) return <Badge tone="danger" label={t('shop.product.soldOut')} />;
  if (stock <= LOW_STOCK_THRESHOLD)
    return <Badge tone="accent" label={t('shop.product.lowStock', { stock })} />;
  return <Badge label={t('shop.product.inStock')} />;
}
