import { createAdapter } from '@socket.io/postgres-adapter';
import { Server as Engine } from 'engine.io';
import type { RequestHandler } from 'express';
import { Server } from 'socket.io';
import type { ServerContext } from '../../context.js';
import { createAdapterPool } from './adapter-pool.js';
import type { Broadcast } from './broadcasts.js';
import { NotificationListener } from './notification-listener.js';
import { getRoomName, requireSessions } from './socket-sessions.js';
import { createTaskMessageSender } from './task-messages.js';

/** A client sends only its token and heartbeats. */
const MAX_CLIENT_MESSAGE_BYTES = 10_000;
/** The adapter reconnects at most 3 seconds after PostgreSQL returns, and does not report it. */
const ADAPTER_RECOVERY_MS = 3_500;

interface RealtimeServer {
  /** Serves `/socket.io/`, and passes other requests on. */
  handleRequest: RequestHandler;
  /** Disconnects this process's sockets and refuses new ones. Broadcasts still reach the other processes. */
  refuseSockets(): void;
  /** Releases its PostgreSQL connections. */
  close(): Promise<void>;
}

/**
 * While this process could miss a notification it holds no socket, so a connected client has missed nothing
 * and has a valid session. Clients reconnect with backoff, and then fetch what changed.
 */
export async function startRealtimeServer(context: ServerContext): Promise<RealtimeServer> {
  const { settings, logger, broadcasts } = context;
  // iOS applies the key pins to HTTP requests but not to WebSockets.
  const engine = new Engine({ transports: ['polling'], maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES });
  let isListening = true;
  let refusalEndTime = 0;

  function suspendSockets(): void {
    refusalEndTime = Math.max(refusalEndTime, performance.now() + ADAPTER_RECOVERY_MS);
    engine.close();
  }

  const adapterPool = createAdapterPool(settings.DATABASE_URL, suspendSockets);
  const adapter = createAdapter(adapterPool, {
    errorHandler: (error) => logger.warn({ reason: error.message }, 'Socket.IO adapter query failed'),
  });
  const io = new Server({ adapter, serveClient: false }).bind(engine);
  requireSessions(io, context);

  const sendTaskMessage = createTaskMessageSender(io);
  const listener = new NotificationListener(settings.DATABASE_URL, {
    // Every process receives each notification, so each one serves only its own sockets.
    onNotification(notification) {
      if (notification.type === 'task') sendTaskMessage(notification.userId, notification.message);
      else io.local.in(getRoomName('session', notification.tokenHash)).disconnectSockets(true);
    },
    onConnect() {
      if (!isListening) suspendSockets();
      isListening = true;
    },
    onDisconnect() {
      if (isListening) logger.warn('Realtime lost its PostgreSQL connection; sockets are refused');
      isListening = false;
      suspendSockets();
    },
  });
  await listener.connect();

  function sendBroadcast({ tenantId, name, payload }: Broadcast): void {
    io.to(getRoomName('tenant', tenantId)).emit(name, payload);
  }
  broadcasts.on('broadcast', sendBroadcast);

  return {
    handleRequest(request, response, next) {
      if (request.path !== '/socket.io/') next();
      else if (isListening && performance.now() >= refusalEndTime) engine.handleRequest(request, response);
      else response.sendStatus(503);
    },
    refuseSockets() {
      refusalEndTime = Infinity;
      engine.close();
    },
    async close() {
      isListening = false;
      broadcasts.off('broadcast', sendBroadcast);
      await Promise.all([listener.close(), io.close()]);
      await adapterPool.end();
    },
  };
}
