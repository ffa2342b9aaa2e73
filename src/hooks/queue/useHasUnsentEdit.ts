import { hasEditDraft } from '@/database/draftKeyQueries';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import type { UnsentChange } from '@/types/queue';

/** True if the user has edited this failed process and has not sent the edit. */
export function useHasUnsentEdit({ sequenceNumber, idempotencyKey }: UnsentChange): boolean {
  // A resend deletes the edit and changes `idempotencyKey`, within a write to another topic.
  const queryKey = ['hasUnsentEdit', sequenceNumber, idempotencyKey];
  return useLocalQuery('drafts', queryKey, (sql) => hasEditDraft(sql, sequenceNumber)).data ?? false;
}
