import { readData } from '@islamic-all-one/api-client';
import { Button, Group, TextInput } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { type FormEvent, type ReactNode, useState } from 'react';
import { api } from '../../api/client';
import { queryClient } from '../../api/query-client';
import { DiscardGuard } from '../../ui/discard-guard';
import { showSuccess } from '../../ui/notify';
import { requestConfirmation } from '../../ui/request-confirmation';
import { Section } from '../../ui/section';
import type { Order, OrderStatus } from './order';

const MAX_TRACKING_NUMBER_LENGTH = 100;

const STEP_BY_STATUS: Record<OrderStatus, { title: string; description: string }> = {
  placed: {
    title: 'Waiting for you to confirm',
    description: 'An order that isn’t confirmed within 72 hours is cancelled.',
  },
  confirmed: {
    title: 'Ready to pack and ship',
    description: 'Print the packing slip, and add the courier’s tracking number.',
  },
  shipped: {
    title: 'On its way',
    description: 'Mark it as delivered once the courier has collected the payment.',
  },
  delivered: { title: 'Delivered', description: 'There’s nothing left to do.' },
  cancelled: { title: 'Cancelled', description: 'Its items went back into stock.' },
};

const ACTION_LABELS: Partial<Record<OrderStatus, string>> = {
  confirmed: 'Confirm order',
  shipped: 'Mark as shipped',
  delivered: 'Mark as delivered',
};

export function Fulfilment({ order }: { order: Order }): ReactNode {
  const params = { path: { id: order.id } };
  const [editedNumber, setEditedNumber] = useState<string | null>(null);
  const trackingNumber = (editedNumber ?? order.trackingNumber).trim();
  const isDirty = trackingNumber !== order.trackingNumber;
  const nextStatus = order.nextStatuses.find((status) => status !== 'cancelled');

  function applySavedOrder(savedOrder: Order, message: string): void {
    queryClient.setQueryData(['order', savedOrder.id], savedOrder);
    setEditedNumber(null);
    showSuccess(message);
  }

  const changeStatus = useMutation({
    mutationFn: (status: OrderStatus) =>
      readData(
        api.POST('/admin/orders/{id}/status', {
          params,
          body: { status, trackingNumber: isDirty ? trackingNumber : undefined },
        }),
      ),
    onSuccess: (savedOrder) =>
      applySavedOrder(savedOrder, `Order #${savedOrder.number} is ${savedOrder.status}.`),
  });
  const saveTracking = useMutation({
    mutationFn: () =>
      readData(api.PUT('/admin/orders/{id}/tracking', { params, body: { trackingNumber } })),
    onSuccess: (savedOrder) => applySavedOrder(savedOrder, 'The tracking number is saved.'),
  });

  function submitTracking(event: FormEvent): void {
    event.preventDefault();
    saveTracking.mutate();
  }

  function confirmNextStatus(status: OrderStatus): void {
    requestConfirmation({
      title: `Mark order #${order.number} as ${status}?`,
      message: 'The shopper is told at once. A status can’t be taken back.',
      confirmLabel: `Yes, it’s ${status}`,
      cancelLabel: 'Not yet',
      isDestructive: false,
      onConfirm: () => changeStatus.mutate(status),
    });
  }

  function confirmCancellation(): void {
    requestConfirmation({
      title: `Cancel order #${order.number}?`,
      message: 'The shopper is told, and the items go back into stock. This can’t be undone.',
      confirmLabel: 'Cancel order',
      cancelLabel: 'Keep order',
      onConfirm: () => changeStatus.mutate('cancelled'),
    });
  }

  return (
    <Section {...STEP_BY_STATUS[order.status]}>
      <form onSubmit={submitTracking}>
        <Group align="flex-end" gap="xs">
          <TextInput
            label="Tracking number"
            placeholder="The shopper sees it in the app"
            flex={1}
            maw={420}
            maxLength={MAX_TRACKING_NUMBER_LENGTH}
            value={editedNumber ?? order.trackingNumber}
            onChange={({ target }) => setEditedNumber(target.value)}
          />
          <Button
            type="submit"
            variant="default"
            disabled={!isDirty}
            loading={saveTracking.isPending}
          >
            Save number
          </Button>
        </Group>
      </form>
      {order.nextStatuses.length > 0 && (
        <Group justify="space-between">
          {nextStatus && (
            <Button loading={changeStatus.isPending} onClick={() => confirmNextStatus(nextStatus)}>
              {ACTION_LABELS[nextStatus]}
            </Button>
          )}
          {order.nextStatuses.includes('cancelled') && (
            <Button
              variant="subtle"
              color="danger"
              disabled={changeStatus.isPending}
              onClick={confirmCancellation}
            >
              Cancel order
            </Button>
          )}
        </Group>
      )}
      <DiscardGuard isDirty={isDirty} />
    </Section>
  );
}
