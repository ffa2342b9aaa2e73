import { describe, expect, it } from 'vitest';
import {
  createDevice,
  createOrder,
  createSubscriber,
  createTask,
  createTenant,
  createUser,
} from './support/factories.js';
import { createClient } from './support/test-server.js';
import { insertText } from './support/texts.js';
import { createTicket } from './support/tickets.js';

const FINANCIAL_VALUES = { balanceCents: -1250, lastPaymentAt: '2026-12-14T15:00:00.000Z' };

async function createAccount({ role = 'technician', ...tenantValues } = {}) {
  const tenant = await createTenant(tenantValues);
  const user = await createUser(tenant, { role });
  const subscriber = await createSubscriber(tenant, FINANCIAL_VALUES);
  return { tenant, user, subscriber, client: await createClient(user) };
}

describe('GET /subscribers/{id}', () => {
  it('returns the devices, orders and texts of that subscriber alone', async () => {
    const { tenant, user, subscriber, client } = await createAccount();
    const device = await createDevice(tenant, { state: 'installed', subscriberId: subscriber.id });
    const order = await createOrder(subscriber);
    const text = await insertText(user, { subscriberId: subscriber.id });
    await createOrder(await createSubscriber(tenant));
    await insertText(user);

    const { body } = await client.get(`/subscribers/${subscriber.id}`);

    expect(body).toMatchObject({
      devices: [{ id: device.id }],
      orders: [{ id: order.id }],
      texts: [{ id: text.id }],
    });
  });

  it('lists open and pending tickets only', async () => {
    const { user, subscriber, client } = await createAccount();
    for (const status of ['open', 'pending', 'resolved', 'closed'])
      await createTicket(user, { subscriberId: subscriber.id, status });

    const { body } = await client.get(`/subscribers/${subscriber.id}`);

    expect(body.openTickets.map((ticket) => ticket.status).sort()).toEqual(['open', 'pending']);
  });

  it.each([
    { role: 'office' },
    { role: 'admin' },
    { role: 'technician', technicianFinancialAccessEnabled: true },
  ])('returns the financial fields for %o', async (access) => {
    const { subscriber, client } = await createAccount(access);

    const { body } = await client.get(`/subscribers/${subscriber.id}`);

    expect(body).toMatchObject(FINANCIAL_VALUES);
  });
});

describe('GET /sync', () => {
  it("carries one account for each subscriber of the user's tasks, with its orders", async () => {
    const { tenant, user, subscriber, client } = await createAccount();
    const order = await createOrder(subscriber);
    const task = await createTask(user, { subscriberId: subscriber.id, orderId: order.id });
    await createTask(user, { subscriberId: subscriber.id });
    await createTask(await createUser(tenant));

    const { body } = await client.get('/sync');

    expect(body.subscribers).toMatchObject([
      { id: subscriber.id, orders: [{ id: order.id, tasks: [{ id: task.id }] }] },
    ]);
  });

  it('carries no financial field, even for an office user', async () => {
    const { user, subscriber, client } = await createAccount({ role: 'office' });
    await createTask(user, { subscriberId: subscriber.id });

    const { text } = await client.get('/sync');

    expect(text).not.toMatch(/balanceCents|lastPaymentAt/);
  });
});
