import { listDraftKeys } from '@/database/draftKeyQueries';
import type { DraftKey } from '@/types/drafts';
import { useInvalidateOnWrite } from './useInvalidateOnWrite';
import { useLocalQuery } from './useLocalQuery';

const QUERY_KEY = ['local', 'drafts', 'keys'];

/** Lists the forms that hold input which has not been submitted. */
export function useDraftKeys(): DraftKey[] {
  // Enqueueing or discarding a process changes drafts within a write to `records`.
  useInvalidateOnWrite('records', QUERY_KEY);
  return useLocalQuery('drafts', ['keys'], listDraftKeys).data ?? [];
}
