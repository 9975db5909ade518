import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocalization } from '../../../i18n';
import { Button, FeatureCard, Icon, Screen, SPACING, Star, Text } from '../../../ui';
import { returnToShop } from '../navigation';
import { OrderSummary } from '../order-summary';
import { useOrder } from '../queries';
import { useFormatPrice } from '../use-format-price';
import { RecipientCard } from '../recipient-card';

export function OrderConfirmationScreen(): ReactNode {
  const { t } = useLocalization();
  const formatPrice = useFormatPrice();
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const order = useOrder(orderId).data;

  // Checkout caches the new order. A link has no cached order, and a late retry can return one
  // whose status has changed since.
  if (order?.status !== 'placed') return <Redirect href={`/orders/${orderId}`} />;

  return (
    <Screen
      title={t('shop.orders.number', { number: order.number })}
      footer={
        <>
          <Button label={t('shop.orders.title')} onPress={() => router.replace('/orders')} />
          <Button label={t('shop.confirmation.continue')} variant="plain" onPress={returnToShop} />
        </>
      }
    >
      <FeatureCard style={styles.hero}>
        <Star size={96} stroke="gold" strokeOpacity={0.6}>
          <Star size={76} fill="primarySubtle">
            <Icon icon={CheckIcon} size={34} color="primary" weight="bold" />
          </Star>
        </Star>
        <Text role="heading" variant="heading" color="onImage" align="center">
          {t('shop.confirmation.title')}
        </Text>
        <Text variant="label" color="gold" align="center">
          {t('shop.confirmation.message', { total: formatPrice(order.total, order.currency) })}
        </Text>
      </FeatureCard>
      <OrderSummary items={order.items} totals={order} currency={order.currency} />
      <RecipientCard recipient={order} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xl },
});
