import { listDraftKeys } from '@/database/draftKeyQueries';
import { findRecords } from '@/database/recordQueries';
import { useProfile } from '@/hooks/useAccount';
import { useInvalidateOnWrite } from '@/hooks/useInvalidateOnWrite';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { listOrphanedDrafts, type OrphanedDraft } from '@/utils/tasks/orphanedDrafts';

const QUERY_KEY = ['local', 'records', 'orphanedDrafts'];

export function useOrphanedDrafts(): OrphanedDraft[] {
  const { user } = useProfile();
  useInvalidateOnWrite('drafts', QUERY_KEY);
  const { data } = useLocalQuery('records', ['orphanedDrafts'], async (sql) => {
    const draftKeys = await listDraftKeys(sql);
    const recordIds = [...new Set(draftKeys.map(({ recordId }) => recordId))].sort();
    return listOrphanedDrafts(await findRecords(sql, 'task', recordIds), draftKeys, user.id);
  });
  return data ?? [];
}
