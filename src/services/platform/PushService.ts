import type { Task } from '@/types/api';
import type { NetworkEvent } from '@/types/events';
import type { Observable } from '@/utils/Observable';

export type TaskMessage =
  | { change: 'several' }
  | {
      change: 'assigned' | 'reassigned' | 'rescheduled' | 'cancelled';
      taskId: string;
      taskType: Task['type'];
      subscriberName: string;
    };

export type PushMessage =
  | ({ type: 'task' } & TaskMessage)
  | { type: 'event'; event: NetworkEvent }
  /** The server refused the token, or ended its session. */
  | { type: 'sessionEnded' };

export interface PushService {
  /** While it is false, messages are lost. */
  isConnected: Observable<boolean>;
  /** Starts delivery for the session of `token`. Returns the function that stops it. */
  register(token: string): () => void;
  /** Returns the function that removes `listener`. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}
