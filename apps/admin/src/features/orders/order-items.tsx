import { Divider, Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { type Column, DataTable } from '../../ui/data-table';
import { formatMoney } from '../../ui/format';
import { RowLink } from '../../ui/row-link';
import { Section } from '../../ui/section';
import { Thumbnail } from '../../ui/thumbnail';
import type { Order } from './order';

export function OrderItems({ order }: { order: Order }): ReactNode {
  const { currency } = order;
  const columns: Column<Order['items'][number]>[] = [
    {
      header: 'Product',
      render: ({ productId, image, name, sku }) => (
        <Group gap="sm" wrap="nowrap">
          <Thumbnail url={image} />
          <div>
            <RowLink to={`/products/${productId}`}>{name}</RowLink>
            <Text size="xs" c="dimmed">
              {sku}
            </Text>
          </div>
        </Group>
      ),
    },
    {
      header: 'Price',
      narrowDisplay: 'hidden',
      isRightAligned: true,
      render: ({ unitPrice }) => formatMoney(unitPrice, currency),
    },
    {
      header: 'Quantity',
      narrowDisplay: 'labelled',
      isRightAligned: true,
      render: ({ quantity }) => quantity,
    },
    {
      header: 'Amount',
      isRightAligned: true,
      render: ({ unitPrice, quantity }) => formatMoney(Number(unitPrice) * quantity, currency),
    },
  ];

  return (
    <Section title="Items" isFlush>
      <DataTable
        label="Items"
        columns={columns}
        rows={order.items}
        getKey={({ productId }) => productId}
      />
      <Divider />
      <Stack gap={6} p="lg" ml="auto" maw={320} fz="sm">
        <Group justify="space-between">
          <Text inherit c="dimmed">
            Subtotal
          </Text>
          {formatMoney(order.subtotal, currency)}
        </Group>
        <Group justify="space-between">
          <Text inherit c="dimmed">
            Delivery
          </Text>
          {formatMoney(order.deliveryFee, currency)}
        </Group>
        <Group justify="space-between" fz="md" fw={600}>
          <span>Total</span>
          {formatMoney(order.total, currency)}
        </Group>
      </Stack>
    </Section>
  );
}
