import { createDevice, createOrder, createSubscriber, createTask } from '../support/factories.js';
import { insertText } from '../support/texts.js';

export async function getSubscriber({ tenant, technician }) {
  const subscriber = await createSubscriber(tenant);
  const order = await createOrder(subscriber);
  await createTask(technician, { subscriberId: subscriber.id, orderId: order.id });
  await createDevice(tenant, { state: 'installed', subscriberId: subscriber.id });
  await insertText(technician, { subscriberId: subscriber.id });
  return { params: { id: subscriber.id } };
}
