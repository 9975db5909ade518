import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import type { Tone } from '../../ui/theme';
import { type OrderStatus, STATUS_LABELS } from './order';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  placed: 'accent',
  confirmed: 'info',
  shipped: 'primary',
  delivered: 'neutral',
  cancelled: 'danger',
};

export function StatusBadge({ status }: { status: OrderStatus }): ReactNode {
  return <Badge color={STATUS_TONES[status]}>{STATUS_LABELS[status]}</Badge>;
}
