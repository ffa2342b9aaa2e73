import express, { type Express, type RequestHandler } from 'express';
import type pg from 'pg';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

interface Metrics {
  /** Measures each API request. */
  middleware: RequestHandler;
  /** Serves GET /metrics. It listens on its own port, apart from the API. */
  app: Express;
}

export function createMetrics(pool: pg.Pool): Metrics {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });

  const requestDuration = new Histogram({
    name: 'demarc_http_request_duration_seconds',
    help: 'Duration of API requests',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  new Gauge({
    name: 'demarc_database_connections',
    help: 'Pool connections by state; "waiting" counts requests that wait for one',
    labelNames: ['state'],
    registers: [registry],
    collect() {
      this.set({ state: 'busy' }, pool.totalCount - pool.idleCount);
      this.set({ state: 'idle' }, pool.idleCount);
      this.set({ state: 'waiting' }, pool.waitingCount);
    },
  });

  return {
    middleware(request, response, next) {
      const stopTimer = requestDuration.startTimer();
      response.once('finish', () => {
        // The route's pattern, not the path: a label must hold no record id.
        const route: string = request.route?.path ?? 'unknown';
        stopTimer({ method: request.method, route, status: response.statusCode });
      });
      next();
    },
    app: express().get('/metrics', async (_request, response) => {
      response.type(registry.contentType).send(await registry.metrics());
    }),
  };
}
