import { findDraft, saveDraft } from '@/database/draftQueries';
import type { Sql } from '@/database/LocalDatabase';
import { i18n } from '@/locales/i18n';
import type { Problem, Task, TemplateField } from '@/types/api';
import type { FieldChanges, TaskFormDraft } from '@/types/drafts';
import { getSelectionSerial } from '@/utils/devices/deviceSelection';
import { formatFieldValue } from '@/utils/tasks/formatFieldValue';
import { describeNote, joinNoteBodies } from './noteInput';

type TaskFormInput = FieldChanges & Partial<TaskFormDraft>;

/** Takes the server's values as the base, so that a retry overwrites the conflicting fields. */
export function rebaseFieldChanges<Payload extends FieldChanges>(
  payload: Payload,
  { conflicts = [] }: Problem,
): Payload {
  const serverValues = Object.fromEntries(conflicts.map(({ field, serverValue }) => [field, serverValue]));
  return { ...payload, baseFields: { ...payload.baseFields, ...serverValues } };
}

export function describeFields(values: Record<string, string>, fields: TemplateField[]): string[] {
  return Object.entries(values).map(([key, value]) => {
    const field = fields.find((candidate) => candidate.key === key);
    return i18n.t('processes.input.field', {
      label: field?.label ?? key,
      value: formatFieldValue(field, value),
    });
  });
}

export function describeTaskFormInput(
  { fields, devices = [], note }: TaskFormInput,
  task: Task | undefined,
): string[] {
  const fieldLines = describeFields(fields, task?.template.fields ?? []);
  const deviceLines = devices.map((device) =>
    i18n.t('processes.input.device', { serial: getSelectionSerial(device) }),
  );
  return [...fieldLines, ...deviceLines, ...describeNote(note)];
}

export async function restoreTaskFormDraft(
  sql: Sql,
  recordId: string,
  payload: TaskFormInput,
  editedSequenceNumber: number,
): Promise<void> {
  const key = { recordId, formName: 'task' } as const;
  const input = (await findDraft(sql, { ...key, editedSequenceNumber })) ?? payload;
  const draft = await findDraft(sql, key);
  await saveDraft(sql, key, {
    fields: { ...input.fields, ...draft?.fields },
    baseFields: { ...draft?.baseFields, ...input.baseFields },
    devices: [...(input.devices ?? []), ...(draft?.devices ?? [])],
    note: joinNoteBodies(input.note, draft?.note),
  });
}
