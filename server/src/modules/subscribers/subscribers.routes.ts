import { z } from 'zod';
import { defineUserRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { subscriberSchema } from './subscriber-account.schemas.js';
import { searchSubscribers } from './subscriber-search.repository.js';
import { searchQuerySchema, subscriberSummarySchema } from './subscribers.schemas.js';
import { getSubscriber } from './subscribers.service.js';

export const subscriberRoutes: Route[] = [
  defineUserRoute(
    {
      operationId: 'searchSubscribers',
      summary:
        'Search by name, account number, phone or address, ignoring accents, case and punctuation. Up to 20.',
      method: 'get',
      path: '/subscribers',
      query: searchQuerySchema,
      response: z.object({ items: z.array(subscriberSummarySchema) }),
    },
    async ({ database, actor }, { query }) => ({
      items: await searchSubscribers(database, actor.tenant.id, query.q),
    }),
  ),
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
