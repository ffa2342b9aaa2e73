import type { Task } from './api';

/** The records that the phone stores and that queued processes change. */
export interface Records {
  task: Task;
}

export type RecordType = keyof Records;
