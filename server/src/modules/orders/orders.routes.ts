import { z } from 'zod';
import { NotFoundError } from '../../http/problems.js';
import { defineUserRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { searchQuerySchema } from '../subscribers/subscribers.schemas.js';
import { searchOrders } from './order-search.repository.js';
import { findOrder } from './orders.repository.js';
import { orderSchema, orderSummarySchema } from './orders.schemas.js';

export const orderRoutes: Route[] = [
  defineUserRoute(
    {
      operationId: 'searchOrders',
      summary:
        'Search by any part of the number, ignoring case. Up to 20: an exact match, then the highest numbers.',
      method: 'get',
      path: '/orders',
      query: searchQuerySchema,
      response: z.object({ items: z.array(orderSummarySchema) }),
    },
    async ({ database, actor }, { query }) => ({
      items: await searchOrders(database, actor.tenant.id, query.q),
    }),
  ),
  defineUserRoute(
    {
      operationId: 'getOrder',
      summary: 'Read an order with its status history and linked tasks.',
      method: 'get',
      path: '/orders/{id}',
      params: idParamsSchema,
      response: orderSchema,
    },
    async ({ database, actor }, { params }) => {
      const order = await findOrder(database, actor.tenant.id, params.id);
      if (!order) throw new NotFoundError('Order', params.id);
      return order;
    },
  ),
];
