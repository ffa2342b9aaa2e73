import { useEffect, useEffectEvent } from 'react';
import { listUnsentChanges } from '@/database/queueQueries';
import { useAccount } from '@/hooks/useAccount';
import type { QueueEvent } from '@/services/queue/QueueProcessor';
import type { UnsentChange } from '@/types/queue';
import { readChangeSummary, type ChangeSummary } from './changeSummaries';

export type NotableEventType = Exclude<QueueEvent['type'], 'sent'>;

/** Reads fail once sign-out has closed the database. The banners show the outcome after the next sign-in. */
function ignoreReadError(): void {}

/**
 * Calls `onEvent` for every outcome except an ordinary successful send. The cleanup function that it returns
 * runs when a failed or unconfirmed change leaves that state, or on unmount.
 */
export function useQueueEvents(
  onEvent: (type: NotableEventType, summary: ChangeSummary) => (() => void) | undefined,
): void {
  const { processor, database } = useAccount();
  const handleEvent = useEffectEvent(onEvent);

  useEffect(() => {
    const cleanupsByChange = new Map<UnsentChange, () => void>();

    async function reportEvent({ type, change }: QueueEvent): Promise<void> {
      if (type === 'sent') return;
      const cleanUp = handleEvent(type, await database.read((sql) => readChangeSummary(sql, change)));
      if (cleanUp && type !== 'saved') cleanupsByChange.set(change, cleanUp);
    }

    async function cleanUpStaleEvents(): Promise<void> {
      if (cleanupsByChange.size === 0) return;
      const entries = [...cleanupsByChange];
      const statesByKey = new Map(
        (await database.read(listUnsentChanges)).map((change) => [change.idempotencyKey, change.state]),
      );
      for (const [change, cleanUp] of entries) {
        if (statesByKey.get(change.idempotencyKey) === change.state) continue;
        cleanupsByChange.delete(change);
        cleanUp();
      }
    }

    const unsubscribeFromEvents = processor.events.subscribe(
      (event) => void reportEvent(event).catch(ignoreReadError),
    );
    const unsubscribeFromDatabase = database.changes.subscribe((topic) => {
      if (topic === 'records') cleanUpStaleEvents().catch(ignoreReadError);
    });
    return () => {
      unsubscribeFromEvents();
      unsubscribeFromDatabase();
      for (const cleanUp of cleanupsByChange.values()) cleanUp();
    };
  }, [processor, database]);
}
