import type { ReactNode } from 'react';
import { calculateTotals, type CartItem } from '../../../domain/shop';
import { useLocalization } from '../../../i18n';
import { Card, ListRow } from '../../../ui';
import { useShopSettings } from '../queries';
import { TotalsSummary } from '../totals-summary';
import { useFormatPrice } from '../use-format-price';

/** Shows only the subtotal until the delivery fee has loaded, for example offline. */
export function CartTotals({ items }: { items: readonly CartItem[] }): ReactNode {
  const { t } = useLocalization();
  const formatPrice = useFormatPrice();
  const settings = useShopSettings().data;
  const currency = items[0]?.currency;
  if (currency === undefined) return null;

  const totals = calculateTotals(items, settings?.deliveryFee ?? '0');
  return (
    <Card isPadded={false}>
      {settings ? (
        <TotalsSummary totals={totals} currency={currency} />
      ) : (
        <ListRow title={t('shop.totals.subtotal')} value={formatPrice(totals.subtotal, currency)} />
      )}
    </Card>
  );
}
