import { useMemo, useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import type { NetworkEvent } from '@/types/events';
import { applyPinnedOrder } from '@/utils/events/eventFeed';

const TOP_TOLERANCE = 8;

interface PinnedEvents {
  events: NetworkEvent[];
  withheldCount: number;
  listHandlers: Pick<ScrollViewProps, `on${string}` & keyof ScrollViewProps>;
}

/** Withholds new events while a finger is on the list or the list is scrolled, so that no row moves. */
export function usePinnedEvents(latestEvents: NetworkEvent[]): PinnedEvents {
  const [pinnedEvents, setPinnedEvents] = useState<NetworkEvent[]>();
  const interaction = useRef({ isTouching: false, isScrolled: false });
  const { events, withheldCount } = useMemo(
    () => applyPinnedOrder(pinnedEvents ?? [], latestEvents),
    [pinnedEvents, latestEvents],
  );

  function updateInteraction(values: Partial<typeof interaction.current>): void {
    const { isTouching, isScrolled } = Object.assign(interaction.current, values);
    if (!isTouching && !isScrolled) setPinnedEvents(undefined);
    else if (pinnedEvents?.length !== events.length) setPinnedEvents(events);
  }

  const handleTouchStart = (): void => updateInteraction({ isTouching: true });
  const handleTouchEnd = (): void => updateInteraction({ isTouching: false });
  return {
    events,
    withheldCount,
    listHandlers: {
      onTouchStart: handleTouchStart,
      onTouchEnd: handleTouchEnd,
      // A drag cancels the touch that started it.
      onTouchCancel: handleTouchEnd,
      onScrollBeginDrag: handleTouchStart,
      onScrollEndDrag: handleTouchEnd,
      onScroll: ({ nativeEvent }) =>
        updateInteraction({ isScrolled: nativeEvent.contentOffset.y > TOP_TOLERANCE }),
    },
  };
}
