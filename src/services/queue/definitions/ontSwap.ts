import { findDraft, saveDraft } from '@/database/draftQueries';
import { i18n } from '@/locales/i18n';
import type { ProcessDefinition } from '@/services/queue/ProcessDefinition';
import type { Device, Task } from '@/types/api';
import type { DeviceSelection } from '@/types/drafts';
import { buildInstalledDevice, getSelectionSerial, isResolvedDevice } from '@/utils/devices/deviceSelection';
import { describeNote, joinNoteBodies, type NoteInput } from './noteInput';
import { addTaskDevices, addTaskNote, storeTask } from './taskRecord';

export interface OntSwapPayload {
  id: string;
  oldDevice: Device | null;
  newDevice: DeviceSelection;
  note?: NoteInput;
}

function describeDevices(oldDevice: Device | null, newDevice: DeviceSelection): string[] {
  return [
    ...(oldDevice ? [i18n.t('processes.input.oldOnt', { serial: oldDevice.serial })] : []),
    i18n.t('processes.input.newOnt', { serial: getSelectionSerial(newDevice) }),
  ];
}

export const ontSwap: ProcessDefinition<OntSwapPayload, 'task', Task> = {
  recordType: 'task',
  payloadVersion: 1,
  sendRequest: (client, { recordId, payload: { id, oldDevice, newDevice, note }, header }) =>
    client.POST('/tasks/{id}/ont-swap', {
      params: { path: { id: recordId }, header },
      body: {
        id,
        oldDeviceId: oldDevice?.id ?? null,
        ...(isResolvedDevice(newDevice)
          ? { newDeviceId: newDevice.id }
          : { newDeviceIdentifiers: newDevice.identifiers }),
        note,
      },
    }),
  storeResponse: storeTask,
  isApplied: (task, { id }) => task.swaps.some((swap) => swap.id === id),
  applyOptimistically(task, payload, action) {
    const newDevice: Device = { ...buildInstalledDevice(payload.newDevice, task.subscriberId), kind: 'ONT' };
    const oldDevice: Device | null = payload.oldDevice && {
      ...payload.oldDevice,
      state: 'returned',
      subscriberId: null,
    };
    const swappedTask: Task = {
      ...task,
      subscriberDevices: task.subscriberDevices.filter((device) => device.id !== oldDevice?.id),
      swaps: [...task.swaps, { id: payload.id, oldDevice, newDevice, swappedAt: action.createdAt }],
    };
    return addTaskNote(addTaskDevices(swappedTask, [newDevice]), payload.note, action);
  },
  describeInput: ({ oldDevice, newDevice, note }) => ({
    title: i18n.t('processes.title.ontSwap'),
    inputLines: [...describeDevices(oldDevice, newDevice), ...describeNote(note?.body)],
  }),
  async restoreDraft(sql, recordId, payload, editedSequenceNumber) {
    const key = { recordId, formName: 'ontSwap' } as const;
    const { oldDevice, newDevice, note } = (await findDraft(sql, { ...key, editedSequenceNumber })) ?? {
      ...payload,
      note: payload.note?.body,
    };
    const draft = await findDraft(sql, key);
    if (!draft?.newDevice)
      return saveDraft(sql, key, { oldDevice, newDevice, note: joinNoteBodies(note, draft?.note) });

    // The form holds one pair of devices, so the serials of another pair go into its note.
    const isOtherPair = newDevice && getSelectionSerial(newDevice) !== getSelectionSerial(draft.newDevice);
    const serials = isOtherPair ? describeDevices(oldDevice, newDevice).join('\n') : undefined;
    await saveDraft(sql, key, { ...draft, note: joinNoteBodies(serials, note, draft.note) });
  },
};
