import { Group, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import logoUrl from '../../assets/logo.svg';
import { formatDateTime, formatMoney } from '../../ui/format';
import type { Order } from './order';
import classes from './packing-slip.module.css';

export function PackingSlip({ order }: { order: Order }): ReactNode {
  const { currency } = order;
  const totalLabel =
    order.status === 'cancelled'
      ? 'Cancelled. Do not ship.'
      : `Cash to collect: ${formatMoney(order.total, currency)}`;
  return (
    <article className={classes.slip}>
      <Group justify="space-between" align="flex-start" mb={40}>
        <Group gap="sm">
          <img src={logoUrl} alt="" width={44} height={44} />
          <Text fw={600} size="lg">
            Islamic All One
          </Text>
        </Group>
        <Stack gap={0} ta="right" ml="auto">
          <Title order={1}>Order #{order.number}</Title>
          <span>{formatDateTime(order.createdAt)}</span>
          {order.trackingNumber && <span>Tracking number: {order.trackingNumber}</span>}
        </Stack>
      </Group>
      <Title order={2} fz="sm" mb={4}>
        Deliver to
      </Title>
      <Stack gap={0} fz="lg" align="flex-start" className="user-text">
        <b dir="auto">{order.name}</b>
        <span dir="auto">{order.address}</span>
        <span>{order.phone}</span>
      </Stack>
      <table>
        <thead>
          <tr>
            <th>Product</th>
            <th>Code</th>
            <th>Quantity</th>
            <th>Amount</th>
          </tr>
        </thead>
        <tbody>
          {order.items.map(({ productId, name, sku, quantity, unitPrice }) => (
            <tr key={productId}>
              <td>{name}</td>
              <td>{sku}</td>
              <td>
                <b>{quantity}</b>
              </td>
              <td>{formatMoney(Number(unitPrice) * quantity, currency)}</td>
            </tr>
          ))}
          <tr>
            <td colSpan={3}>Delivery</td>
            <td>{formatMoney(order.deliveryFee, currency)}</td>
          </tr>
        </tbody>
      </table>
      <Text ta="right" fz="xl" fw={600}>
        {totalLabel}
      </Text>
    </article>
  );
}
