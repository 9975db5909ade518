import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { countUnits, getProductName } from '../../../domain/shop';
import { useLocalization } from '../../../i18n';
import { Badge, Card, RADIUS, Row, SPACING, Text, Touchable } from '../../../ui';
import { ProductImage } from '../product-image';
import type { Order } from '../queries';
import { useFormatPrice } from '../use-format-price';
import { STATUS_STYLES } from './status-styles';
import { useFormatInstant } from './use-format-instant';

const MAX_IMAGE_COUNT = 3;

export function OrderCard({ order }: { order: Order }): ReactNode {
  const { t, language } = useLocalization();
  const title = t('shop.orders.number', { number: order.number });
  const status = t(`shop.statuses.${order.status}`);
  const total = useFormatPrice()(order.total, order.currency);
  const placedAt = useFormatInstant()(order.createdAt);
  const productNames = order.items.map((item) => getProductName(item, language)).join(' + ');
  return (
    <Touchable
      label={[title, status, total, placedAt, productNames].join(', ')}
      onPress={() => router.push(`/orders/${order.id}`)}
    >
      <Card style={styles.card}>
        <View>
          <Row style={styles.wrappingRow}>
            <Text weight="semibold">{title}</Text>
            <Badge label={status} {...STATUS_STYLES[order.status]} />
          </Row>
          <Text variant="label" color="textMuted">
            {placedAt}
          </Text>
        </View>
        <Text variant="label" weight="medium" numberOfLines={1}>
          {productNames}
        </Text>
        <Row style={styles.wrappingRow}>
          {order.items.slice(0, MAX_IMAGE_COUNT).map((item) => (
            <ProductImage key={item.productId} path={item.image} style={styles.image} />
          ))}
          <View style={styles.amounts}>
            <Text variant="label" color="textMuted" align="end">
              {t('shop.itemCount', { count: countUnits(order.items) })}
            </Text>
            <Text weight="semibold" align="end" isTabular>
              {total}
            </Text>
          </View>
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'space-between' },
  image: { width: 48, borderRadius: RADIUS.small },
  amounts: { flexGrow: 1 },
});
