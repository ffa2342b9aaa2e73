import { z } from 'zod';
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
];
