import { defineUserRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { subscriberSchema } from './subscriber-account.schemas.js';
import { getSubscriber } from './subscribers.service.js';

export const subscriberRoutes: Route[] = [
  defineUserRoute(
    {
      operationId: 'getSubscriber',
      summary: 'Read an account with its devices, orders, open tickets and latest texts.',
      method: 'get',
      path: '/subscribers/{id}',
      params: idParamsSchema,
      response: subscriberSchema,
    },
    (scope, { params }) => getSubscriber(scope, params.id),
  ),
];
