import { createOrder, createSubscriber, createTask } from '../support/factories.js';

export async function getOrder({ tenant, technician }) {
  const order = await createOrder(await createSubscriber(tenant));
  await createTask(technician, { subscriberId: order.subscriberId, orderId: order.id });
  return { params: { id: order.id } };
}
