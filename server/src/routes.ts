import type { Route } from './http/route.js';
import { accountRoutes } from './modules/accounts/accounts.routes.js';
import { attachmentRoutes } from './modules/attachments/attachments.routes.js';
import { deviceRoutes } from './modules/devices/devices.routes.js';
import { eventRoutes } from './modules/events/events.routes.js';
import { healthRoutes } from './modules/health/health.routes.js';
import { createIdempotencyKeyRoutes } from './modules/idempotency-keys/idempotency-keys.routes.js';
import { noteRoutes } from './modules/notes/notes.routes.js';
import { orderRoutes } from './modules/orders/orders.routes.js';
import { providerRoutes } from './modules/provider/provider.routes.js';
import { ssoRoutes } from './modules/sso/sso.routes.js';
import { subscriberRoutes } from './modules/subscribers/subscribers.routes.js';
import { syncRoutes } from './modules/sync/sync.routes.js';
import { taskRoutes } from './modules/tasks/tasks.routes.js';
import { tenantRoutes } from './modules/tenants/tenants.routes.js';
import { textRoutes } from './modules/texts/texts.routes.js';
import { ticketRoutes } from './modules/tickets/tickets.routes.js';

const resourceRoutes: Route[] = [
  ...healthRoutes,
  ...accountRoutes,
  ...syncRoutes,
  ...taskRoutes,
  ...noteRoutes,
  ...deviceRoutes,
  ...subscriberRoutes,
  ...orderRoutes,
  ...textRoutes,
  ...ticketRoutes,
  ...attachmentRoutes,
  ...eventRoutes,
  ...ssoRoutes,
  ...tenantRoutes,
  ...providerRoutes,
];

export const routes: Route[] = [...resourceRoutes, ...createIdempotencyKeyRoutes(resourceRoutes)];
