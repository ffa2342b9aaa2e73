import type { Problem } from './api';
import type { RecordType } from './records';

/** A queued process or an unconfirmed change. `kind` may come from another app version. */
export interface UnsentChange<Payload = unknown> {
  sequenceNumber: number;
  id: string;
  kind: string;
  recordType: RecordType;
  recordId: string;
  payload: Payload;
  payloadVersion: number;
  idempotencyKey: string;
  /** `unconfirmed` marks a change that a connectivity failure removed from the queue. */
  state: 'pending' | 'running' | 'failed' | 'unconfirmed';
  /** The number of rejections. */
  attempts: number;
  /** The number of consecutive responses that held no stored outcome. */
  inconclusiveCount: number;
  lastError: Problem | null;
  errorClass: 'connectivity' | 'validation' | 'conflict' | null;
  /** When the user acted, by the phone's clock. */
  createdAt: string;
}
