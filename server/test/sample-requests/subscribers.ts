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

export async function searchSubscribers({ tenant }) {
  const { accountNo } = await createSubscriber(tenant);
  await createSubscriber(tenant, { address: `${accountNo} Alder Street` });
  return { query: { q: accountNo } };
}
