import type { Server } from 'node:http';
import type { ServerContext } from '../../context.js';

export interface RealtimeServer {
  /** Disconnects the sockets and releases its PostgreSQL connections. The HTTP server stays open. */
  close(): Promise<void>;
}

export async function attachRealtimeServer(
  httpServer: Server,
  context: ServerContext,
): Promise<RealtimeServer> {
  void [httpServer, context];
  return { close: async () => {} };
}
