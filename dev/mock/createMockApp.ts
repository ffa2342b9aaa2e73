import cors from 'cors';
import express, { type Express } from 'express';
import { JSON_BODY_LIMIT_BYTES, LIMITS } from '../../server/src/limits';
import { createFaultMiddleware } from '../faults/createFaultMiddleware';
import { handleError, handleUnknownRoute } from './http/problems';
import { accountRoutes, seedTenants, type TenantOverrides } from './resources/accounts';
import { attachmentRoutes } from './resources/attachmentRoutes';
import { seedAttachments } from './resources/attachments';
import { deviceRoutes, seedDevices } from './resources/devices';
import { eventRoutes, seedEvents } from './resources/events';
import { healthRoutes } from './resources/health';
import { idempotencyKeyRoutes } from './resources/idempotencyKeys';
import { noteRoutes } from './resources/noteRoutes';
import { orderRoutes } from './resources/orderRoutes';
import { seedOrders } from './resources/orders';
import { seedTasks } from './resources/seedTasks';
import { ssoRoutes } from './resources/sso';
import { subscriberRoutes } from './resources/subscriberRoutes';
import { seedSubscribers } from './resources/subscribers';
import { syncRoutes } from './resources/sync';
import { taskReadRoutes } from './resources/tasks';
import { taskWriteRoutes } from './resources/taskWrites';
import { tenantRoutes } from './resources/tenantOverview';
import { seedTexts, textRoutes } from './resources/texts';
import { ticketRoutes } from './resources/ticketRoutes';
import { seedTickets } from './resources/tickets';
import type { ServerState } from './scopes';

/** In dependency order. */
const RESOURCE_SEEDERS = [
  seedSubscribers,
  seedDevices,
  seedOrders,
  seedTasks,
  seedTickets,
  seedAttachments,
  seedTexts,
  seedEvents,
];

const ROUTES = [
  ...healthRoutes,
  ...accountRoutes,
  ...ssoRoutes,
  ...tenantRoutes,
  ...syncRoutes,
  ...subscriberRoutes,
  ...orderRoutes,
  ...taskReadRoutes,
  ...taskWriteRoutes,
  ...ticketRoutes,
  ...noteRoutes,
  ...textRoutes,
  ...attachmentRoutes,
  ...deviceRoutes,
  ...eventRoutes,
  ...idempotencyKeyRoutes,
];

function loadSeed(tenantOverrides: TenantOverrides): ServerState {
  const tenantScopes = seedTenants(tenantOverrides);
  for (const scope of tenantScopes) {
    for (const seedResource of RESOURCE_SEEDERS) seedResource(scope);
  }
  return { tenantScopes, sessionsByToken: new Map() };
}

/** Creates a server that holds its own copy of dev/seed/ in memory, dated from today. */
export function createMockApp(tenantOverrides: TenantOverrides = {}): Express {
  const state = loadSeed(tenantOverrides);
  const app = express().set('etag', false);
  app.use(
    cors({ exposedHeaders: '*' }),
    createFaultMiddleware(),
    express.raw({ limit: LIMITS.videoBytes, type: 'application/offset+octet-stream' }),
    express.json({ limit: JSON_BODY_LIMIT_BYTES, type: () => true }),
  );
  for (const { method, path, successStatus, handleRequest } of ROUTES) {
    app[method](path.replaceAll(/\{(\w+)\}/g, ':$1'), (request, response) => {
      const result = handleRequest(request, state, response);
      if (!response.writableEnded) response.status(successStatus).json(result);
    });
  }
  return app.use(handleUnknownRoute, handleError);
}
