import type { WriteScope } from '../../http/write-route.js';
import { createTicket } from '../tickets/tickets.service.js';
import { lockWritableTask } from './task-access.js';
import type { EscalateTaskRequest } from './tasks.schemas.js';
import { getTask } from './tasks.service.js';

const SUBJECT_BY_REASON: Record<EscalateTaskRequest['reason'], string> = {
  nobody_home: "Can't finish: nobody home",
  no_access: "Can't finish: no access",
  no_light: "Can't finish: no light",
  needs_construction: "Can't finish: needs construction",
  unsafe: "Can't finish: unsafe",
  other: "Can't finish the task",
  unsent_work: 'Field work that the task did not accept',
};

/** Raises a ticket that is linked to the task. The task keeps its status. */
export async function escalateTask(
  scope: WriteScope,
  taskId: string,
  { ticketId, reason, notes }: EscalateTaskRequest,
): Promise<void> {
  const task =
    reason === 'unsent_work' ? await getTask(scope, taskId) : await lockWritableTask(scope, taskId);

  await createTicket(scope, {
    id: ticketId,
    subscriberId: task.subscriberId,
    taskId,
    subject: SUBJECT_BY_REASON[reason],
    priority: reason === 'unsafe' ? 'high' : 'normal',
    notes,
  });
}
