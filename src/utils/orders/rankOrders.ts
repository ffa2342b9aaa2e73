import type { OrderSummary } from '@/types/subscribers';

/** Lists the orders whose number contains `query`, in the server's order: an exact match, then the highest. */
export function rankOrders<Item extends Pick<OrderSummary, 'number'>>(orders: Item[], query: string): Item[] {
  const getKey = ({ number }: Item): string => number.toLowerCase();
  const queryKey = query.toLowerCase();
  const getExactness = (order: Item): number => Number(getKey(order) === queryKey);
  return orders
    .filter((order) => getKey(order).includes(queryKey))
    .sort(
      (left, right) => getExactness(right) - getExactness(left) || (getKey(left) < getKey(right) ? 1 : -1),
    );
}
