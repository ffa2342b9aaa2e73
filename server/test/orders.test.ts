import { sql } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import { createOrder, createSubscriber, createTask, createTenant, createUser } from './support/factories.js';
import { createClient, database } from './support/test-server.js';

let tenant;
let technician;
let subscriber;
let client;

beforeEach(async () => {
  tenant = await createTenant();
  technician = await createUser(tenant);
  subscriber = await createSubscriber(tenant);
  client = await createClient(technician);
});

async function searchNumbers(query) {
  const { body } = await client.get(`/orders?q=${encodeURIComponent(query)}`);
  return body.items.map((order) => order.number);
}

it("returns an order's history and the linked tasks of every assignee, by due time", async () => {
  const history = [{ status: 'new', at: '2027-01-04T17:20:00.000Z' }];
  const order = await createOrder(subscriber, { history });
  const link = { subscriberId: subscriber.id, orderId: order.id };
  const laterTask = await createTask(technician, { ...link, dueAt: '2027-01-12T16:00:00Z' });
  const earlierTask = await createTask(await createUser(tenant), { ...link, dueAt: '2027-01-06T16:00:00Z' });
  await createTask(technician, { subscriberId: subscriber.id });

  const { body } = await client.get(`/orders/${order.id}`);

  expect(body).toMatchObject({ history, tasks: [{ id: earlierTask.id }, { id: laterTask.id }] });
});

it('finds orders by a part of the number, highest first', async () => {
  for (const number of ['SO-10482', 'SO-10489', 'SO-20000']) await createOrder(subscriber, { number });

  expect(await searchNumbers('1048')).toEqual(['SO-10489', 'SO-10482']);
});

it('lists an exact number first, in any case, when more than 20 orders match', async () => {
  await createOrder(subscriber, { number: 'SO-1' });
  for (let index = 0; index < 25; index++) await createOrder(subscriber, { number: `SO-1${index}` });

  const numbers = await searchNumbers('so-1');

  expect(numbers).toHaveLength(20);
  expect(numbers[0]).toBe('SO-1');
});

it.each(['%', '_'])('matches %s literally', async (character) => {
  await createOrder(subscriber, { number: 'SO-1' });
  await createOrder(subscriber, { number: `SO${character}2` });

  expect(await searchNumbers(character)).toEqual([`SO${character}2`]);
});

it.each(['SO-1', 'so-10', 'O-10', '100', '55', '5', '1999', '1999-A', 'QQ', 'QQQ'])(
  'returns the 20 highest of 3,000 numbers that contain %s',
  async (query) => {
    const numbers = Array.from({ length: 3_000 }, (_, index) =>
      index % 2 ? `SO-${10_000 + index}` : `${10_001 + index}-A`,
    );
    await database.execute(sql`
      insert into orders (tenant_id, subscriber_id, type, number)
      select ${tenant.id}, ${subscriber.id}, 'New service', unnest(${sql.param(numbers)}::text[])`);
    const matches = numbers.filter((number) => number.includes(query.toUpperCase()));

    expect(await searchNumbers(query)).toEqual(matches.sort().reverse().slice(0, 20));
  },
);
