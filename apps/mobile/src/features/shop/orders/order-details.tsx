import { BarcodeIcon } from 'phosphor-react-native/src/icons/Barcode';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { IconButton, ListCard, ListRow, SectionTitle, useTextActions } from '../../../ui';
import { markLeftToRight } from '../mark-left-to-right';
import { OrderSummary } from '../order-summary';
import type { Order } from '../queries';
import { OrderTimeline } from './order-timeline';
import { RecipientCard } from '../recipient-card';

export function OrderDetails({ order }: { order: Order }): ReactNode {
  const { t } = useLocalization();
  const { copyText } = useTextActions();
  return (
    <>
      <OrderTimeline order={order} />
      {order.trackingNumber !== '' && (
        <ListCard>
          <ListRow
            icon={BarcodeIcon}
            title={t('shop.orders.tracking')}
            subtitle={markLeftToRight(order.trackingNumber)}
            trailing={
              <IconButton
                icon={CopyIcon}
                color="primary"
                label={t('common.copy')}
                onPress={() => copyText(order.trackingNumber)}
              />
            }
          />
        </ListCard>
      )}
      <SectionTitle>{t('shop.checkout.summary')}</SectionTitle>
      <OrderSummary items={order.items} totals={order} currency={order.currency} />
      <SectionTitle>{t('shop.checkout.deliverTo')}</SectionTitle>
      <RecipientCard recipient={order} />
    </>
  );
}
