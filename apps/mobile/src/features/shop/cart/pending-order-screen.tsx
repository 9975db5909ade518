import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import type { ReactNode } from 'react';
import { calculateTotals, type Checkout } from '../../../domain/shop';
import { useLocalization } from '../../../i18n';
import { cartValue, useValue } from '../../../store';
import { Banner, Button, Screen } from '../../../ui';
import { useOrderSubmission } from '../checkout/use-order-submission';
import { OrderSummary } from '../order-summary';
import { RecipientCard } from '../recipient-card';

/** Replaces the cart while the result of an order is unknown. */
export function PendingOrderScreen({ checkout }: { checkout: Checkout }): ReactNode {
  const { t } = useLocalization();
  const { items } = useValue(cartValue);
  const { isSubmitting, submitCheckout } = useOrderSubmission();
  return (
    <Screen
      title={t('shop.cart.title')}
      footer={
        <Button
          label={t('shop.pending.finish')}
          isLoading={isSubmitting}
          onPress={() => submitCheckout(checkout)}
        />
      }
    >
      {!isSubmitting && (
        <Banner
          icon={CloudSlashIcon}
          title={t('shop.pending.title')}
          message={t('shop.pending.message')}
        />
      )}
      <OrderSummary
        items={items}
        totals={calculateTotals(items, checkout.deliveryFee)}
        currency={checkout.currency}
      />
      <RecipientCard recipient={checkout.recipient} />
    </Screen>
  );
}
