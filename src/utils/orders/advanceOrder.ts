import type { Order } from '@/types/subscribers';

/** Applies the start of a linked task, which moves a new or scheduled order to `in_progress`. */
export function advanceOrder<Data extends Pick<Order, 'status' | 'history'>>(
  order: Data,
  startedAt: string,
): Data {
  if (order.status !== 'new' && order.status !== 'scheduled') return order;
  return {
    ...order,
    status: 'in_progress',
    history: [...order.history, { status: 'in_progress', at: startedAt }],
  };
}
