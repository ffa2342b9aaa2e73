import { io } from 'socket.io-client';
import type { PushMessage, PushService, TaskMessage } from '@/services/platform/PushService';
import type { NetworkEvent } from '@/types/events';
import { Emitter } from '@/utils/Emitter';
import { Observable } from '@/utils/Observable';

const EVENT_MESSAGE_NAMES = ['event:new', 'event:updated', 'event:cleared'];
const MAX_RECONNECT_DELAY_MS = 30_000;

/** Delivers over one Socket.IO connection, which reconnects with exponential backoff. */
export function createSocketPushService(apiUrl: string): PushService {
  const messages = new Emitter<PushMessage>();
  const isConnected = new Observable(false);

  function register(token: string): () => void {
    // Socket.IO reads the path of its URL as a namespace.
    const { origin, pathname } = new URL(`${apiUrl}/socket.io`);
    const socket = io(origin, {
      path: pathname,
      auth: { token },
      // iOS applies the key pins to HTTP requests but not to WebSockets.
      transports: ['polling'],
      reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
      forceNew: true,
    });

    function handleConnectionEnd(): void {
      isConnected.setValue(false);
      // An active socket is about to reconnect. The server deactivates one only for its token.
      if (!socket.active) messages.emit({ type: 'sessionEnded' });
    }

    socket.on('connect', () => isConnected.setValue(true));
    socket.on('connect_error', handleConnectionEnd);
    socket.on('disconnect', handleConnectionEnd);
    socket.on('task:changed', (message: TaskMessage) => messages.emit({ type: 'task', ...message }));
    for (const name of EVENT_MESSAGE_NAMES)
      socket.on(name, (event: NetworkEvent) => messages.emit({ type: 'event', event }));

    return () => {
      socket.off().disconnect();
      isConnected.setValue(false);
    };
  }

  return { isConnected, register, onMessage: messages.subscribe };
}
