import { findRecord } from '@/database/recordQueries';
import { useUnsentChanges } from '@/hooks/queue/useUnsentChanges';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { isChangeOfKind } from '@/services/queue/processDefinitions';
import type { DeviceSelection } from '@/types/drafts';
import type { UnsentChange } from '@/types/queue';
import type { AvailabilityRules } from '@/utils/devices/deviceAvailability';

function listChangeDevices(change: UnsentChange): DeviceSelection[] {
  if (isChangeOfKind(change, 'ont_swap')) return [change.payload.newDevice];
  return isChangeOfKind(change, 'assign_hardware', 'task_complete') ? change.payload.devices : [];
}

export function useAvailabilityRules(
  taskId: string,
  { isOntRequired }: Pick<AvailabilityRules, 'isOntRequired'>,
): AvailabilityRules {
  const unsentChanges = useUnsentChanges() ?? [];
  const taskQuery = useLocalQuery(
    'records',
    ['confirmedTask', taskId],
    async (sql) => (await findRecord(sql, 'task', taskId)) ?? null,
  );
  return {
    subscriberId: taskQuery.data?.subscriberId,
    reservedDevices: unsentChanges.filter((change) => change.recordId !== taskId).flatMap(listChangeDevices),
    isOntRequired,
  };
}
