import { i18n } from '@/locales/i18n';
import type { ProcessDefinition } from '@/services/queue/ProcessDefinition';
import type { Task } from '@/types/api';
import type { FieldChanges } from '@/types/drafts';
import { describeTaskFormInput, rebaseFieldChanges, restoreTaskFormDraft } from './taskFormInput';
import { storeTask } from './taskRecord';

export const taskUpdate: ProcessDefinition<FieldChanges, 'task', Task> = {
  recordType: 'task',
  payloadVersion: 1,
  // The base values of a later update are the values of the earlier one.
  prerequisiteKinds: ['task_update'],
  keepsProjection: true,
  sendRequest: (client, { recordId, payload: { fields, baseFields }, header }) =>
    client.PATCH('/tasks/{id}', { params: { path: { id: recordId }, header }, body: { fields, baseFields } }),
  storeResponse: storeTask,
  isApplied: (task, { fields }) =>
    Object.entries(fields).every(([key, value]) => (task.fields[key] ?? '') === value),
  applyOptimistically: (task, { fields }) => ({ ...task, fields: { ...task.fields, ...fields } }),
  describeInput: (payload, task) => ({
    title: i18n.t('processes.title.taskUpdate'),
    inputLines: describeTaskFormInput(payload, task),
  }),
  rebasePayload: rebaseFieldChanges,
  restoreDraft: restoreTaskFormDraft,
};
