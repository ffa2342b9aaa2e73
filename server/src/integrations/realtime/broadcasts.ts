import type { EventEmitter } from 'node:events';

/** A message for every socket of one tenant, on every server process. */
export interface Broadcast {
  tenantId: string;
  name: string;
  payload: unknown;
}

export type BroadcastEmitter = EventEmitter<{ broadcast: [Broadcast] }>;
