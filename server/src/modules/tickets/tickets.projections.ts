import { buildJsonObject, selectChildren, selectParent } from '../../database/json-values.js';
import { notes, subscribers, tasks, tickets, users } from '../../database/schema/index.js';
import { NOTE_JSON } from '../notes/notes.projections.js';
import { SUBSCRIBER_SUMMARY_JSON } from '../subscribers/subscribers.projections.js';

const TICKET_SUMMARY_FIELDS = {
  id: tickets.id,
  subscriberId: tickets.subscriberId,
  taskId: tickets.taskId,
  subject: tickets.subject,
  status: tickets.status,
  priority: tickets.priority,
  createdBy: tickets.createdBy,
  createdAt: tickets.createdAt,
};

export const TICKET_SUMMARY_JSON = buildJsonObject(TICKET_SUMMARY_FIELDS);

export const TICKET_JSON = buildJsonObject({
  ...TICKET_SUMMARY_FIELDS,
  tenantId: tickets.tenantId,
  subscriber: selectParent(SUBSCRIBER_SUMMARY_JSON, subscribers, tickets.subscriberId),
  creatorName: selectParent(users.name, users, tickets.createdBy),
  task: selectParent(
    buildJsonObject({ id: tasks.id, type: tasks.type, dueAt: tasks.dueAt }),
    tasks,
    tickets.taskId,
  ),
  notes: selectChildren(NOTE_JSON, tickets, notes.ticketId, { orderBy: [notes.sequenceNumber] }),
});
