import { useQuery } from '@tanstack/react-query';
import { useAccount } from '@/hooks/useAccount';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { listStoredOrders } from '@/services/subscribers/subscriberQueries';
import type { Order } from '@/types/subscribers';

interface OrderResult {
  order: Order | undefined;
  /** Why the latest fetch failed. With an `order`, that one may be out of date. */
  error: Error | null;
  refetch(): Promise<unknown>;
}

/** Shows the order of a stored account at once, and fetches its current state. */
export function useOrder(id: string): OrderResult {
  const { api } = useAccount();
  const localQuery = useLocalQuery('records', ['order', id], async (sql) => {
    const orders = await listStoredOrders(sql);
    return orders.find((order) => order.id === id) ?? null;
  });
  const remoteQuery = useQuery({
    queryKey: ['remote', 'order', id],
    queryFn: ({ signal }) =>
      api.request((client) => client.GET('/orders/{id}', { params: { path: { id } } }), { signal }),
    gcTime: 0,
  });

  return {
    order: remoteQuery.data ?? localQuery.data ?? undefined,
    error: localQuery.isPending ? null : remoteQuery.error,
    refetch: remoteQuery.refetch,
  };
}
