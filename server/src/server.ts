import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import type { RequestHandler } from 'express';
import type { ServerContext } from './context.js';
import { createApp } from './http/app.js';
import { attachRealtimeServer } from './integrations/realtime/realtime-server.js';
import { startJobRunner } from './jobs/job-runner.js';

export interface RunningServer {
  port: number;
  /** Stops accepting connections, waits for open requests, and closes the database pool. */
  close(): Promise<void>;
}

/** Listens on `HOST` and `PORT`. `middleware` runs before every route. */
export async function startServer(
  context: ServerContext,
  middleware: RequestHandler[] = [],
): Promise<RunningServer> {
  const server = createServer(createApp(context, middleware));
  const realtimeServer = await attachRealtimeServer(server, context);
  const jobRunner = await startJobRunner(context);
  server.listen(context.settings.PORT, context.settings.HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  context.logger.info({ host: context.settings.HOST, port }, 'Server is listening');

  return {
    port,
    async close() {
      await realtimeServer.close();
      await Promise.all([promisify(server.close.bind(server))(), jobRunner.stop()]);
      await context.database.$client.end();
    },
  };
}
