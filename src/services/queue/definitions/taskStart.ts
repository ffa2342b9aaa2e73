import { i18n } from '@/locales/i18n';
import type { ProcessDefinition } from '@/services/queue/ProcessDefinition';
import type { Task } from '@/types/api';
import { storeTask } from './taskRecord';

export const taskStart: ProcessDefinition<Record<string, never>, 'task', Task> = {
  recordType: 'task',
  payloadVersion: 1,
  sendRequest: (client, { recordId, header }) =>
    client.POST('/tasks/{id}/start', { params: { path: { id: recordId }, header } }),
  storeResponse: storeTask,
  isApplied: (task) => task.status !== 'open',
  applyOptimistically: (task, _payload, { createdAt }) => ({
    ...task,
    status: 'in_progress',
    startedAt: createdAt,
  }),
  describeInput: () => ({ title: i18n.t('processes.title.taskStart'), inputLines: [] }),
};
