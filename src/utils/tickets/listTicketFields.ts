import { i18n } from '@/locales/i18n';
import type { TemplateField } from '@/types/api';
import type { TicketPriority, TicketStatus } from '@/types/tickets';

const STATUSES = ['open', 'pending', 'resolved', 'closed'] as const;
const PRIORITIES = ['low', 'normal', 'high'] as const;

export function listStatusOptions(): { value: TicketStatus; label: string }[] {
  return STATUSES.map((value) => ({ value, label: i18n.t(`tickets.status.${value}`) }));
}

export function listPriorityOptions(): { value: TicketPriority; label: string }[] {
  return PRIORITIES.map((value) => ({ value, label: i18n.t(`tickets.priority.${value}`) }));
}

/** Describes the editable fields as a task's template does, so that changes and conflicts read alike. */
export function listTicketFields(): TemplateField[] {
  const choice = { inputType: 'choice', required: true } as const;
  return [
    { ...choice, key: 'status', label: i18n.t('tickets.field.status'), options: listStatusOptions() },
    { ...choice, key: 'priority', label: i18n.t('tickets.field.priority'), options: listPriorityOptions() },
  ];
}
