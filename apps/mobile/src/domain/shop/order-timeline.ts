const DELIVERY_STATUSES = ['placed', 'confirmed', 'shipped', 'delivered'] as const;
export type OrderStatus = (typeof DELIVERY_STATUSES)[number] | 'cancelled';

export interface TimelineStep {
  status: OrderStatus;
  /** An ISO instant. A step that is still to come has none. */
  occurredAt?: string;
}

/** Returns the steps of `history`, then those still to come. A cancelled order has none to come. */
export function createTimeline(history: readonly TimelineStep[]): TimelineStep[] {
  const pastStatuses = history.map((step) => step.status);
  if (pastStatuses.includes('cancelled')) return [...history];
  const futureStatuses = DELIVERY_STATUSES.filter((status) => !pastStatuses.includes(status));
  return [...history, ...futureStatuses.map((status) => ({ status }))];
}

/** The status of an open order can still change. */
export function isOrderOpen({ status }: { status: OrderStatus }): boolean {
  return status !== 'delivered' && status !== 'cancelled';
}
