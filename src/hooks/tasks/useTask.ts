import { useRecordView, type RecordViewResult } from '@/hooks/useRecordView';
import type { Task } from '@/types/api';

export function useTask(taskId: string): RecordViewResult<Task> {
  return useRecordView('task', taskId, (client) =>
    client.GET('/tasks/{id}', { params: { path: { id: taskId } } }),
  );
}
