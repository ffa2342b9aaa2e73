import type { TemplateField } from '@/types/api';
import type { RootNavigation } from '@/types/navigation';
import type { Records, RecordType } from '@/types/records';
import { openTask } from '@/utils/tasks/openTask';
import { listTicketFields } from '@/utils/tickets/listTicketFields';

interface RecordPresentation<Data> {
  getName(record: Data): string;
  /** The fields that a problem document can name. */
  listFields(record: Data): TemplateField[];
  openRecord(navigation: RootNavigation, recordId: string): void;
}

const RECORD_TYPES: { [Type in RecordType]: RecordPresentation<Records[Type]> } = {
  subscriber: {
    getName: (account) => account.name,
    listFields: () => [],
    openRecord: (navigation, subscriberId) => navigation.navigate('TextSubscriber', { subscriberId }),
  },
  ticket: {
    getName: (ticket) => ticket.subscriber.name,
    listFields: listTicketFields,
    openRecord: (navigation, ticketId) => navigation.navigate('TicketDetail', { ticketId }),
  },
  task: {
    getName: (task) => task.subscriber.name,
    listFields: (task) => task.template.fields,
    openRecord: (navigation, taskId) => openTask(navigation, { taskId }),
  },
};

/** Returns undefined for a `type` that another app version stored. */
export function findRecordPresentation<Type extends RecordType>(
  type: Type,
): RecordPresentation<Records[Type]> | undefined {
  return RECORD_TYPES[type];
}
