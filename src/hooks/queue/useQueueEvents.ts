import { useEffect, useEffectEvent } from 'react';
import { useAccount } from '@/hooks/useAccount';
import type { QueueEvent } from '@/services/queue/QueueProcessor';
import { readChangeSummary, type ChangeSummary } from './changeSummaries';

export type NotableEventType = Exclude<QueueEvent['type'], 'sent'>;

/** Calls `onEvent` for every outcome except an ordinary successful send. */
export function useQueueEvents(onEvent: (type: NotableEventType, summary: ChangeSummary) => void): void {
  const { processor, database } = useAccount();
  const handleEvent = useEffectEvent(onEvent);

  useEffect(
    () =>
      processor.events.subscribe(({ type, change }) => {
        if (type === 'sent') return;
        database
          .read((sql) => readChangeSummary(sql, change))
          .then(
            (summary) => handleEvent(type, summary),
            // Sign-out closed the database. The banners show the outcome after the next sign-in.
            () => undefined,
          );
      }),
    [processor, database],
  );
}
