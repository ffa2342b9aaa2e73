import type { Task, TaskSummary } from './api';
import type { StoredAccount } from './subscribers';
import type { Ticket } from './tickets';

/** The records that the phone stores and that queued processes change. */
export interface Records {
  subscriber: StoredAccount;
  task: Task;
  ticket: Ticket;
}

/** The fields of a stored task that lists show. */
export type TaskProjection = TaskSummary & Pick<Task, 'tickets'>;

export const RECORD_TYPES = ['subscriber', 'task', 'ticket'] as const;
export type RecordType = (typeof RECORD_TYPES)[number];
