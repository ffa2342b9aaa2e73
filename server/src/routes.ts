import type { Route } from './http/route.js';
import { accountRoutes } from './modules/accounts/accounts.routes.js';
import { deviceRoutes } from './modules/devices/devices.routes.js';
import { healthRoutes } from './modules/health/health.routes.js';
import { createIdempotencyKeyRoutes } from './modules/idempotency-keys/idempotency-keys.routes.js';
import { noteRoutes } from './modules/notes/notes.routes.js';
import { syncRoutes } from './modules/sync/sync.routes.js';
import { taskRoutes } from './modules/tasks/tasks.routes.js';

const resourceRoutes: Route[] = [
  ...healthRoutes,
  ...accountRoutes,
  ...syncRoutes,
  ...taskRoutes,
  ...noteRoutes,
  ...deviceRoutes,
];

export const routes: Route[] = [...resourceRoutes, ...createIdempotencyKeyRoutes(resourceRoutes)];
