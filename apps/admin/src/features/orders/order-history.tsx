import { Text, Timeline } from '@mantine/core';
import type { ReactNode } from 'react';
import { formatDateTime } from '../../ui/format';
import { Section } from '../../ui/section';
import { type Order, STATUS_LABELS } from './order';

const CANCEL_REASON_LABELS: Record<NonNullable<Order['cancelReason']>, string> = {
  shopper: 'Cancelled by the shopper',
  operator: 'Cancelled by an operator',
  expired: 'Cancelled: not confirmed in time',
  account_deleted: 'Cancelled: the account was deleted',
};

export function OrderHistory({ order }: { order: Order }): ReactNode {
  const labels = {
    ...STATUS_LABELS,
    ...(order.cancelReason && { cancelled: CANCEL_REASON_LABELS[order.cancelReason] }),
  };
  return (
    <Section title="History">
      <Timeline active={order.history.length} bulletSize={14} lineWidth={2} fz="sm">
        {order.history.map(({ status, occurredAt }) => (
          <Timeline.Item
            key={status}
            title={labels[status]}
            color={status === 'cancelled' ? 'danger' : 'primary'}
          >
            <Text size="xs" c="dimmed">
              {formatDateTime(occurredAt)}
            </Text>
          </Timeline.Item>
        ))}
      </Timeline>
    </Section>
  );
}
