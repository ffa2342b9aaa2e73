import { useInfiniteQuery } from '@tanstack/react-query';
import { useAccount } from '@/hooks/useAccount';
import type { TextMessage } from '@/types/texts';
import type { StoredAccount } from '@/types/subscribers';

/** The number of texts that the server embeds in an account. */
const RECENT_TEXT_COUNT = 20;

export interface TextHistory {
  /** Oldest first. */
  texts: TextMessage[];
  hasEarlierTexts: boolean;
  isLoadingEarlierTexts: boolean;
  hasLoadingFailed: boolean;
  loadEarlierTexts(): void;
}

/** Joins the account's recent texts, which the phone stores, with the earlier ones, fetched on request. */
export function useTextHistory({ id, texts: recentTexts }: StoredAccount): TextHistory {
  const { api } = useAccount();
  const query = useInfiniteQuery({
    queryKey: ['remote', 'texts', id],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.request(
        (client) => client.GET('/subscribers/{id}/texts', { params: { path: { id }, query: { cursor } } }),
        { signal },
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: false,
    gcTime: 0,
  });
  const recentIds = new Set(recentTexts.map((text) => text.id));
  const earlierTexts = query.data?.pages.flatMap((page) =>
    page.items.filter((text) => !recentIds.has(text.id)),
  );

  return {
    texts: [...recentTexts, ...(earlierTexts ?? [])].reverse(),
    hasEarlierTexts: query.data ? query.hasNextPage : recentTexts.length >= RECENT_TEXT_COUNT,
    isLoadingEarlierTexts: query.isFetching,
    hasLoadingFailed: query.isError,
    loadEarlierTexts: () => void query.fetchNextPage(),
  };
}
