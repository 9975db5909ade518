import Big from 'big.js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Totals } from '../../domain/shop';
import { useLocalization } from '../../i18n';
import { Divider, Row, SPACING, Text } from '../../ui';
import { useFormatPrice } from './use-format-price';

export function TotalsSummary({
  totals,
  currency,
}: {
  totals: Totals;
  currency: string;
}): ReactNode {
  const { t } = useLocalization();
  const formatPrice = useFormatPrice();
  const isDeliveryFree = new Big(totals.deliveryFee).eq(0);
  return (
    <View style={styles.summary}>
      <Row>
        <Text color="textMuted" style={styles.label}>
          {t('shop.totals.subtotal')}
        </Text>
        <Text isTabular>{formatPrice(totals.subtotal, currency)}</Text>
      </Row>
      <Row>
        <Text color="textMuted" style={styles.label}>
          {t('shop.totals.delivery')}
        </Text>
        <Text isTabular color={isDeliveryFree ? 'primary' : 'text'}>
          {isDeliveryFree ? t('shop.totals.free') : formatPrice(totals.deliveryFee, currency)}
        </Text>
      </Row>
      <Divider />
      <Row>
        <Text weight="semibold" style={styles.label}>
          {t('shop.totals.total')}
        </Text>
        <Text variant="heading" isTabular>
          {formatPrice(totals.total, currency)}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, padding: SPACING.lg },
  label: { flex: 1 },
});
