import { buildProjection, selectChildren, selectParent } from '../../database/projections.js';
import { notes, subscribers, tasks, tickets, users } from '../../database/schema/index.js';
import { NOTE_PROJECTION } from '../notes/notes.projections.js';
import { SUBSCRIBER_SUMMARY_PROJECTION } from '../subscribers/subscribers.projections.js';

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

export const TICKET_SUMMARY_PROJECTION = buildProjection(TICKET_SUMMARY_FIELDS);

export const TICKET_PROJECTION = buildProjection({
  ...TICKET_SUMMARY_FIELDS,
  tenantId: tickets.tenantId,
  subscriber: selectParent(SUBSCRIBER_SUMMARY_PROJECTION, subscribers, tickets.subscriberId),
  creatorName: selectParent(users.name, users, tickets.createdBy),
  task: selectParent(
    buildProjection({ id: tasks.id, type: tasks.type, dueAt: tasks.dueAt }),
    tasks,
    tickets.taskId,
  ),
  notes: selectChildren(NOTE_PROJECTION, tickets, notes.ticketId, { orderBy: [notes.sequenceNumber] }),
});
