import { i18n } from '@/locales/i18n';
import type { ProcessDefinition } from '@/services/queue/ProcessDefinition';
import type { Task } from '@/types/api';
import type { DeviceSelection, FieldChanges } from '@/types/drafts';
import { buildInstalledDevice, isResolvedDevice } from '@/utils/devices/deviceSelection';
import type { NoteInput } from './noteInput';
import { describeTaskFormInput, rebaseFieldChanges, restoreTaskFormDraft } from './taskFormInput';
import { addTaskDevices, addTaskNote, storeTask } from './taskRecord';

export interface TaskCompletePayload extends FieldChanges {
  devices: DeviceSelection[];
  note?: NoteInput;
}

function defineCompletion(
  titleKey: 'taskComplete' | 'assignHardware',
): ProcessDefinition<TaskCompletePayload, 'task', Task> {
  return {
    recordType: 'task',
    payloadVersion: 1,
    // Completion is final, so it must not follow the removal of work that the user meant it to include.
    prerequisiteKinds: ['task_start', 'task_update', 'ont_swap'],
    sendRequest: (client, { recordId, payload: { fields, baseFields, devices, note }, header }) =>
      client.POST('/tasks/{id}/complete', {
        params: { path: { id: recordId }, header },
        body: {
          fields,
          baseFields,
          deviceIds: devices.filter(isResolvedDevice).map((device) => device.id),
          deviceIdentifiers: devices.flatMap((device) =>
            isResolvedDevice(device) ? [] : [device.identifiers],
          ),
          note,
        },
      }),
    storeResponse: storeTask,
    isApplied: (task) => task.status === 'completed',
    applyOptimistically(task, { fields, devices, note }, action) {
      const installedDevices = devices.map((device) => buildInstalledDevice(device, task.subscriberId));
      return {
        ...addTaskNote(addTaskDevices(task, installedDevices), note, action),
        status: 'completed',
        fields: { ...task.fields, ...fields },
        completedAt: action.createdAt,
        completionNoteId: note?.id ?? null,
      };
    },
    describeInput: (payload, task) => ({
      title: i18n.t(`processes.title.${titleKey}`),
      inputLines: describeTaskFormInput({ ...payload, note: payload.note?.body }, task),
    }),
    rebasePayload: rebaseFieldChanges,
    restoreDraft: (sql, recordId, payload, sequenceNumber) =>
      restoreTaskFormDraft(sql, recordId, { ...payload, note: payload.note?.body }, sequenceNumber),
  };
}

export const taskComplete = defineCompletion('taskComplete');
export const assignHardware = defineCompletion('assignHardware');
