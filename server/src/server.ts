import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer as createHttpServer, type Server, type ServerOptions } from 'node:http';
import { createServer as createHttpsServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import type { Express, RequestHandler } from 'express';
import type { ServerContext } from './context.js';
import { createApp } from './http/app.js';
import { createMessageClasses } from './http/message-classes.js';
import { createMetrics } from './http/metrics.js';
import { startRealtimeServer } from './integrations/realtime/realtime-server.js';
import { startJobRunner } from './jobs/job-runner.js';
import type { Settings } from './settings.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CLOSE_INTERVAL_MS = 100;

type ServerTimeouts = Pick<ServerOptions, 'headersTimeout' | 'requestTimeout' | 'keepAliveTimeout'>;

const SERVER_TIMEOUTS: ServerTimeouts = {
  headersTimeout: 20_000,
  /** The time to receive one request, which may be an upload chunk on a slow link. */
  requestTimeout: 300_000,
  /** Longer than a proxy's, so that the proxy never reuses a connection that is being closed. */
  keepAliveTimeout: 75_000,
};

interface RunningServer {
  port: number;
  metricsPort: number | undefined;
  /** Stops accepting connections, waits for open requests and jobs, and closes the database pool. */
  close(): Promise<void>;
}

function createApiServer(
  { TLS_CERTIFICATE_FILE, TLS_KEY_FILE }: Settings,
  timeouts: ServerTimeouts,
  app: Express,
): Server {
  const options = { ...timeouts, ...createMessageClasses(app) };
  if (!TLS_CERTIFICATE_FILE || !TLS_KEY_FILE) return createHttpServer(options, app);
  return createHttpsServer(
    { ...options, cert: readFileSync(TLS_CERTIFICATE_FILE), key: readFileSync(TLS_KEY_FILE) },
    app,
  );
}

async function listenOnPort(server: Server, port: number, host: string): Promise<number> {
  await once(server.listen(port, host), 'listening');
  return (server.address() as AddressInfo).port;
}

async function closeServer(server: Server): Promise<void> {
  // `close` ends only the connections that are idle at that moment.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CLOSE_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

/** Listens on `HOST` and `PORT`. `middleware` runs before every route. */
export async function startServer(
  context: ServerContext,
  middleware: RequestHandler[] = [],
  timeouts = SERVER_TIMEOUTS,
): Promise<RunningServer> {
  const { settings, database, logger } = context;
  const metrics = settings.METRICS_PORT === undefined ? undefined : createMetrics(database.$client);
  const realtimeServer = await startRealtimeServer(context);
  const apiServer = createApiServer(
    settings,
    timeouts,
    // The metrics leave out Socket.IO, whose requests are slow by design.
    createApp(context, [
      ...middleware,
      realtimeServer.handleRequest,
      ...(metrics ? [metrics.middleware] : []),
    ]),
  );
  const metricsServer = metrics && createHttpServer(metrics.app);
  const jobRunner = await startJobRunner(context);

  const port = await listenOnPort(apiServer, settings.PORT, settings.HOST);
  const metricsPort =
    metricsServer && (await listenOnPort(metricsServer, settings.METRICS_PORT ?? 0, settings.METRICS_HOST));
  logger.info({ host: settings.HOST, port, metricsPort }, 'Server is listening');

  return {
    port,
    metricsPort,
    async close() {
      realtimeServer.refuseSockets();
      await Promise.all([
        closeServer(apiServer),
        metricsServer && closeServer(metricsServer),
        jobRunner.stop(),
      ]);
      // Last, because a request that was still open may have broadcast an event.
      await realtimeServer.close();
      await database.$client.end();
    },
  };
}
