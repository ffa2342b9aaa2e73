import type { Server } from 'socket.io';
import type { TaskMessage } from './notification-listener.js';
import { getRoomName } from './socket-sessions.js';

/** An import notifies once per batch, and all of its notifications arrive together after its commit. */
const COALESCING_WINDOW_MS = 100;

/** Returns a function that sends `task:changed` to a user's sockets on this process, at most once per window. */
export function createTaskMessageSender(io: Server): (userId: string, message: TaskMessage) => void {
  const pendingMessages = new Map<string, TaskMessage>();

  function flushMessage(userId: string): void {
    io.local.to(getRoomName('user', userId)).emit('task:changed', pendingMessages.get(userId));
    pendingMessages.delete(userId);
  }

  return (userId, message) => {
    const isFirstInWindow = !pendingMessages.has(userId);
    pendingMessages.set(userId, isFirstInWindow ? message : { change: 'several' });
    if (isFirstInWindow) setTimeout(flushMessage, COALESCING_WINDOW_MS, userId);
  };
}
