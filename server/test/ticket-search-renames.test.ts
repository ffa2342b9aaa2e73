import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import { subscribers, tickets } from '../src/database/schema/index.js';
import { createOrder, createSubscriber } from './support/factories.js';
import { waitForBlockedQuery } from './support/locks.js';
import { client, technician, tenant } from './support/technician.js';
import { database } from './support/test-server.js';

let subscriber;
let newName;

beforeEach(async () => {
  subscriber = await createSubscriber(tenant, { name: randomUUID() });
  newName = randomUUID();
});

async function insertTicket(executor) {
  await executor.insert(tickets).values({
    tenantId: tenant.id,
    subscriberId: subscriber.id,
    subject: 'No light',
    createdBy: technician.id,
    createdAt: new Date().toISOString(),
  });
}

async function renameSubscriber(executor) {
  await executor.update(subscribers).set({ name: newName }).where(eq(subscribers.id, subscriber.id));
}

async function countMatches(q) {
  return (await client.get('/tickets').query({ q }).expect(200)).body.items.length;
}

it("finds a ticket by its subscriber's new name", async () => {
  await insertTicket(database);

  await renameSubscriber(database);

  expect(await countMatches(newName)).toBe(1);
});

it("does not find a ticket by its subscriber's former name", async () => {
  await insertTicket(database);

  await renameSubscriber(database);

  expect(await countMatches(subscriber.name)).toBe(0);
});

it('finds a ticket that was raised, without waiting, during the transaction of a rename', async () => {
  await database.transaction(async (transaction) => {
    await renameSubscriber(transaction);
    await insertTicket(database);
  });

  expect(await countMatches(newName)).toBe(1);
});

it('finds a ticket that was raised during the commit of a rename', async () => {
  let insertion;

  await database.transaction(async (transaction) => {
    await renameSubscriber(transaction);
    // Runs the deferred trigger now, as the commit would.
    await transaction.execute(sql`set constraints all immediate`);
    insertion = insertTicket(database);
    await waitForBlockedQuery();
  });
  await insertion;

  expect(await countMatches(newName)).toBe(1);
});

it('finds a ticket whose transaction was open during a rename', async () => {
  let rename;

  await database.transaction(async (transaction) => {
    await insertTicket(transaction);
    rename = renameSubscriber(database);
    await waitForBlockedQuery();
  });
  await rename;

  expect(await countMatches(newName)).toBe(1);
});

it("accepts the subscriber's other records during the commit of a rename", async () => {
  const order = await database.transaction(async (transaction) => {
    await renameSubscriber(transaction);
    await transaction.execute(sql`set constraints all immediate`);
    return createOrder(subscriber);
  });

  expect(order.subscriberId).toBe(subscriber.id);
});
