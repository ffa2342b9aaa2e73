import { createOrder, createSubscriber, createTask } from '../support/factories.js';

export async function getOrder({ tenant, technician }) {
  const order = await createOrder(await createSubscriber(tenant));
  await createTask(technician, { subscriberId: order.subscriberId, orderId: order.id });
  return { params: { id: order.id } };
}

export async function searchOrders({ tenant }) {
  const subscriber = await createSubscriber(tenant);
  const { number } = await createOrder(subscriber);
  await createOrder(subscriber, { number: `${number}-2` });
  return { query: { q: number } };
}
