import { listRecords } from '@/database/recordQueries';
import { useProfile } from '@/hooks/useAccount';
import { useDraftKeys } from '@/hooks/useDraftKeys';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { listOrphanedDrafts, type OrphanedDraft } from '@/utils/tasks/orphanedDrafts';

export function useOrphanedDrafts(): OrphanedDraft[] {
  const { user } = useProfile();
  const draftKeys = useDraftKeys();
  const tasksQuery = useLocalQuery('records', ['confirmedTasks'], (sql) => listRecords(sql, 'task'));
  return listOrphanedDrafts(tasksQuery.data ?? [], draftKeys, user.id);
}
