import type { TemplateField } from '@/types/api';

export function listTicketFields(): TemplateField[] {
  return [];
}
