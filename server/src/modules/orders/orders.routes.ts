import { NotFoundError } from '../../http/problems.js';
import { defineUserRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { findOrder } from './orders.repository.js';
import { orderSchema } from './orders.schemas.js';

export const orderRoutes: Route[] = [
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
