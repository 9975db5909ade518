import { type ReactNode, useState } from 'react';
import { calculateTotals } from '../../../domain/shop';
import { useLocalization } from '../../../i18n';
import { cartValue, useValue } from '../../../store';
import { Banner, Button, Deferred, Screen, SectionTitle, useRunAction } from '../../../ui';
import { DeliveryCard } from '../delivery-card';
import { OrderSummary } from '../order-summary';
import type { ShopSettings } from '../queries';
import { useFormatPrice } from '../use-format-price';
import { RecipientFields } from './recipient-fields';
import { useOrderSubmission } from './use-order-submission';
import { useRecipientForm } from './use-recipient-form';

export function CheckoutForm({ settings }: { settings: ShopSettings }): ReactNode {
  const { t } = useLocalization();
  const formatPrice = useFormatPrice();
  const runAction = useRunAction();
  const { items } = useValue(cartValue);
  const [refusalMessage, setRefusalMessage] = useState<string | null>(null);
  const { isSubmitting, submitCheckout } = useOrderSubmission(setRefusalMessage);
  const form = useRecipientForm();

  const { currency, deliveryFee } = settings;
  const totals = calculateTotals(items, deliveryFee);
  const submitForm = form.handleSubmit((recipient) => {
    setRefusalMessage(null);
    submitCheckout({ recipient, currency, deliveryFee });
  });

  return (
    <Screen
      title={t('shop.checkout.title')}
      footer={
        <>
          {refusalMessage && <Banner tone="danger" message={refusalMessage} />}
          <Button
            label={t('shop.checkout.place', { total: formatPrice(totals.total, currency) })}
            isDisabled={items.length === 0}
            isLoading={isSubmitting}
            onPress={() => runAction(submitForm)}
          />
        </>
      }
    >
      <SectionTitle>{t('shop.checkout.deliverTo')}</SectionTitle>
      <RecipientFields form={form} />
      <SectionTitle>{t('shop.checkout.payment')}</SectionTitle>
      <DeliveryCard />
      <Deferred>
        <SectionTitle>{t('shop.checkout.summary')}</SectionTitle>
        <OrderSummary items={items} totals={totals} currency={currency} />
      </Deferred>
    </Screen>
  );
}
