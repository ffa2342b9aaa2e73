import { z } from 'zod';
import { isDatabaseMigrated } from '../../database/migrations.js';
import { ProblemError } from '../../http/problems.js';
import { definePublicRoute, type Route } from '../../http/route.js';

export const healthRoutes: Route[] = [
  definePublicRoute(
    {
      operationId: 'getHealth',
      summary: 'Liveness. The body tells this server from a captive portal.',
      method: 'get',
      path: '/health',
      response: z.object({ service: z.literal('demarc'), status: z.literal('ok') }),
    },
    async () => ({ service: 'demarc', status: 'ok' }) as const,
  ),
  definePublicRoute(
    {
      operationId: 'getReadiness',
      summary: 'Readiness: 503 unless PostgreSQL answers and has every migration of this release.',
      method: 'get',
      path: '/ready',
      response: z.object({ status: z.literal('ready') }),
    },
    async (_input, { database }) => {
      const isMigrated = await isDatabaseMigrated(database).catch(() => false);
      if (!isMigrated)
        throw new ProblemError('service_unavailable', 'The database is unreachable or not migrated.');
      return { status: 'ready' } as const;
    },
  ),
];
