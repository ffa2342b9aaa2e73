import type { Sql } from '@/database/LocalDatabase';
import type { TypedClient } from '@/services/api/ApiClient';
import type { Problem, User } from '@/types/api';
import type { Records, RecordType } from '@/types/records';

interface WriteRequest<Payload> {
  recordId: string;
  payload: Payload;
  header: { 'idempotency-key': string; 'action-age-ms': number };
}

/** Who acted, and when by the phone's clock. */
export interface UserAction {
  user: User;
  createdAt: string;
}

export interface ProcessDescription {
  title: string;
  /** All of the user's input, one line per item. */
  inputLines: string[];
}

/** Everything that the queue knows about one kind of process. */
export interface ProcessDefinition<
  Payload = unknown,
  Type extends RecordType = RecordType,
  Response = unknown,
> {
  recordType: Type;
  /** Increment it when `Payload` changes shape, and rewrite the stored payloads in a SQLite migration. */
  payloadVersion: number;
  /** The kinds of earlier processes on the same record without which this one must not be sent. */
  prerequisiteKinds?: string[];
  /** True if a connectivity failure leaves the process pending under its key, instead of removing it. */
  staysPendingOffline?: boolean;
  /** True if the process is enqueued, and waits, even while its record has a blocking change. */
  isAcceptedWhileBlocked?: boolean;
  /** True if `applyOptimistically` changes no field of `TaskProjection`, so that a list need not read the task. */
  keepsProjection?: boolean;
  sendRequest(client: TypedClient, request: WriteRequest<Payload>): Promise<{ data?: Response }>;
  storeResponse(sql: Sql, response: Response): Promise<void>;
  /** True if `record` already shows the change. Such a process is not enqueued, and not applied a second time. */
  isApplied(record: Records[Type], payload: Payload): boolean;
  applyOptimistically(record: Records[Type], payload: Payload, action: UserAction): Records[Type];
  /** Builds the record that the process creates. It stands in for the confirmed record until one is stored. */
  buildRecord?(payload: Payload, createdAt: string): Records[Type];
  describeInput(payload: Payload, record: Records[Type] | undefined): ProcessDescription;
  /** Returns the payload for a retry after `problem`. */
  rebasePayload?(payload: Payload, problem: Problem): Payload;
  /**
   * Merges the input of a discarded process into its form's draft. An unsent edit of the process, which is stored
   * under `sequenceNumber`, replaces `payload`. Input already in the draft is newer than both.
   */
  restoreDraft?(sql: Sql, recordId: string, payload: Payload, sequenceNumber: number): Promise<void>;
}
