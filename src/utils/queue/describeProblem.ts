import { i18n } from '@/locales/i18n';
import type { Problem, TemplateField } from '@/types/api';
import { formatFieldValue } from '@/utils/tasks/formatFieldValue';

/** Each has a sentence under `queue.remedy`. */
export type Remedy =
  | 'askOffice'
  | 'chooseValue'
  | 'confirmText'
  | 'discard'
  | 'edit'
  | 'otherFile'
  | 'pickDevice'
  | 'retry'
  | 'sendToOffice'
  | 'startTask'
  | 'textFromPhone';

/** Each code here has a sentence under `queue.reason`. Any other code gets `queue.reason.other`. */
const REMEDIES = {
  body_too_large: 'edit',
  current_ont_changed: 'edit',
  device_not_found: 'pickDevice',
  device_not_in_stock: 'pickDevice',
  device_not_ont: 'pickDevice',
  device_or_note_required: 'edit',
  duplicate_record: 'discard',
  field_conflict: 'chooseValue',
  file_damaged: 'otherFile',
  file_empty: 'otherFile',
  file_too_large: 'otherFile',
  file_type_unsupported: 'otherFile',
  forbidden: 'askOffice',
  invalid_field_value: 'edit',
  messaging_disabled: 'textFromPhone',
  not_found: 'askOffice',
  phone_number_invalid: 'askOffice',
  request_cancelled: 'retry',
  required_field_missing: 'edit',
  subscriber_cancelled: 'askOffice',
  swap_or_note_required: 'edit',
  task_cancelled: 'sendToOffice',
  task_completed: 'sendToOffice',
  task_not_assigned: 'sendToOffice',
  task_not_started: 'startTask',
  text_expired: 'confirmText',
  validation_failed: 'edit',
  video_too_long: 'otherFile',
} satisfies Partial<Record<Problem['code'], Remedy>>;

export interface FieldConflict {
  label: string;
  serverValue: string;
  submittedValue: string;
}

export interface ProblemDescription {
  reason: string;
  remedy: Remedy;
  conflicts: FieldConflict[];
}

export function requiresEditing(remedy: Remedy): boolean {
  return remedy === 'edit' || remedy === 'pickDevice' || remedy === 'chooseValue';
}

function isDescribedCode(code: string): code is keyof typeof REMEDIES {
  return code in REMEDIES;
}

function formatInvalidFields({ errors = [] }: Problem, fields: TemplateField[]): string {
  const labels = fields
    .filter(({ key }) => errors.some((error) => error.field === `fields.${key}`))
    .map(({ label }) => `“${label}”`);
  return labels.join(', ') || i18n.t('queue.unknownField');
}

function describeConflicts({ conflicts = [] }: Problem, fields: TemplateField[]): FieldConflict[] {
  return conflicts.map((conflict) => {
    const field = fields.find(({ key }) => key === conflict.field);
    return {
      label: field?.label ?? conflict.field,
      serverValue: formatFieldValue(field, conflict.serverValue),
      submittedValue: formatFieldValue(field, conflict.submittedValue),
    };
  });
}

/** Puts a rejection in the user's words. `fields` supplies the labels of the fields that it names. */
export function describeProblem(problem: Problem, fields: TemplateField[]): ProblemDescription {
  const { code, serial = i18n.t('queue.unknownDevice') } = problem;
  if (!isDescribedCode(code)) return { reason: i18n.t('queue.reason.other'), remedy: 'retry', conflicts: [] };
  return {
    reason: i18n.t(`queue.reason.${code}`, { serial, fields: formatInvalidFields(problem, fields) }),
    remedy: REMEDIES[code],
    conflicts: describeConflicts(problem, fields),
  };
}
