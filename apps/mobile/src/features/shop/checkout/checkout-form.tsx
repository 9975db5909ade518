import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { calculateTotals, type Recipient, recipientSchema } from '../../../domain/shop';
import { useLocalization } from '../../../i18n';
import { cartValue, recipientValue, useValue } from '../../../store';
import { Banner, Button, Screen, SectionTitle, useDiscardGuard, useRunAction } from '../../../ui';
import { DeliveryCard } from '../delivery-card';
import { OrderSummary } from '../order-summary';
import type { ShopSettings } from '../queries';
import { useFormatPrice } from '../use-format-price';
import { RecipientFields } from './recipient-fields';
import { useOrderSubmission } from './use-order-submission';

const EMPTY_RECIPIENT: Recipient = { name: '', phone: '', address: '' };

export function CheckoutForm({ settings }: { settings: ShopSettings }): ReactNode {
  const { t } = useLocalization();
  const formatPrice = useFormatPrice();
  const runAction = useRunAction();
  const { items } = useValue(cartValue);
  const lastRecipient = useValue(recipientValue);
  const [refusalMessage, setRefusalMessage] = useState<string | null>(null);
  const { isSubmitting, submitCheckout } = useOrderSubmission(setRefusalMessage);
  const form = useForm<Recipient>({
    resolver: zodResolver(recipientSchema),
    defaultValues: lastRecipient ?? EMPTY_RECIPIENT,
  });
  useDiscardGuard(form.formState.isDirty);

  const { currency, deliveryFee } = settings;
  const totals = calculateTotals(items, deliveryFee);
  const submitForm = form.handleSubmit((recipient) => {
    // The submission stores the recipient, so leaving the screen no longer loses it.
    form.reset(recipient);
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
      <SectionTitle>{t('shop.checkout.summary')}</SectionTitle>
      <OrderSummary items={items} totals={totals} currency={currency} />
    </Screen>
  );
}
