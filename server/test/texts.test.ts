import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { listAccounts } from '../src/modules/subscribers/subscribers.repository.js';
import { createSubscriber, createTenant, createUser } from './support/factories.js';
import { createClient, database } from './support/test-server.js';
import { buildText, insertText, installGateway } from './support/texts.js';
import { WAIT_TIMEOUT_MS } from './support/waiting.js';

const tenant = await createTenant({ messagingEnabled: true });
const technician = await createUser(tenant);
const client = await createClient(technician);

const postText = (subscriber, text = buildText(), key = randomUUID()) =>
  client.post(`/subscribers/${subscriber.id}/texts`, text, key);
const listTexts = async (subscriber) => (await client.get(`/subscribers/${subscriber.id}/texts`)).body.items;

async function listJobRunTimes(text) {
  const { rows } = await database.execute(
    sql`select run_at from graphile_worker._private_jobs where payload->>'id' = ${text.id} order by run_at`,
  );
  return rows.map((row) => Date.parse(row.run_at));
}

it('queues a service text as typed, with its sender', async () => {
  // With no gateway, the job could fail the text before the response reads it.
  installGateway();
  const text = buildText({ body: `Zoë’s "ONT" 📡\n100% <b>; --` });

  const response = await postText(await createSubscriber(tenant), text);

  expect(response).toMatchObject({
    status: 201,
    body: { ...text, status: 'queued', senderName: technician.name },
  });
});

it('fails a service text with that reason if the server has no gateway', async () => {
  const subscriber = await createSubscriber(tenant);

  await postText(subscriber);

  await expect
    .poll(() => listTexts(subscriber), { timeout: WAIT_TIMEOUT_MS })
    .toMatchObject([{ status: 'failed', failureReason: 'gateway_not_configured' }]);
});

it('schedules the check for a missing report 20 minutes after the confirmation', async () => {
  const { body: text } = await postText(await createSubscriber(tenant));

  expect((await listJobRunTimes(text)).at(-1)).toBe(Date.parse(text.createdAt) + 20 * 60_000);
});

it('logs a device text as sent, whatever its age, and enqueues no job', async () => {
  const text = buildText({ channel: 'device' });

  const response = await postText(await createSubscriber(tenant), text).set('Action-Age-Ms', '86400000');

  expect(response).toMatchObject({ status: 201, body: { channel: 'device', status: 'sent' } });
  expect(await listJobRunTimes(text)).toEqual([]);
});

it.each([
  [14, { status: 201 }],
  [16, { status: 422, body: { code: 'text_expired' } }],
])('answers a service text that is %i minutes old with %j', async (ageMinutes, expected) => {
  const request = postText(await createSubscriber(tenant)).set('Action-Age-Ms', String(ageMinutes * 60_000));

  expect(await request).toMatchObject(expected);
});

it.each([
  ['480 emoji', '😀'.repeat(480), 201],
  ['481 emoji', '😀'.repeat(481), 422],
  ['481 letters', 'a'.repeat(481), 422],
  ['white space', ' \n', 422],
])('counts code points in a body of %s', async (_description, body, expectedStatus) => {
  expect((await postText(await createSubscriber(tenant), buildText({ body }))).status).toBe(expectedStatus);
});

it.each([
  [{ status: 'cancelled' }, 'service', 'subscriber_cancelled'],
  [{ status: 'cancelled' }, 'device', 'subscriber_cancelled'],
  [{ phone: '' }, 'service', 'phone_number_invalid'],
  [{ phone: '+1202555' }, 'service', 'phone_number_invalid'],
  [{ phone: '+12025550143 ext. 4' }, 'service', 'phone_number_invalid'],
])('refuses a subscriber with %j on channel %s', async (values, channel, code) => {
  const subscriber = await createSubscriber(tenant, values);

  const response = await postText(subscriber, buildText({ channel }));

  expect(response).toMatchObject({ status: 422, body: { code } });
  expect(await listTexts(subscriber)).toEqual([]);
});

it('refuses a service text if the tenant has no messaging service', async () => {
  const otherTenant = await createTenant();
  const otherClient = await createClient(await createUser(otherTenant));
  const subscriber = await createSubscriber(otherTenant);

  const response = await otherClient.post(`/subscribers/${subscriber.id}/texts`, buildText());

  expect(response).toMatchObject({ status: 422, body: { code: 'messaging_disabled' } });
});

it('refuses a text whose id is submitted again under another key', async () => {
  const subscriber = await createSubscriber(tenant);
  const text = buildText();
  await postText(subscriber, text);

  expect(await postText(subscriber, text)).toMatchObject({ status: 409, body: { code: 'duplicate_record' } });
});

it('pages the texts, newest first', async () => {
  const subscriber = await createSubscriber(tenant);
  for (const body of ['1', '2', '3']) await postText(subscriber, buildText({ body }));
  const path = `/subscribers/${subscriber.id}/texts?limit=2`;

  const { body: firstPage } = await client.get(path);
  const { body: lastPage } = await client.get(`${path}&cursor=${firstPage.nextCursor}`);

  expect([...firstPage.items, ...lastPage.items].map(({ body }) => body)).toEqual(['3', '2', '1']);
  expect(lastPage.nextCursor).toBeNull();
});

it('lists the latest 20 texts of each subscriber as recent', async () => {
  const firstText = await insertText(technician);
  const { id: subscriberId } = await createSubscriber(tenant);
  const texts = [];
  for (let index = 0; index < 21; index++) texts.unshift(await insertText(technician, { subscriberId }));

  const accounts = await listAccounts(database, tenant.id, [firstText.subscriberId, subscriberId]);

  const recentTexts = [subscriberId, firstText.subscriberId].flatMap(
    (id) => accounts.find((account) => account.id === id).texts,
  );
  expect(recentTexts.map(({ id }) => id)).toEqual([...texts.slice(0, 20), firstText].map(({ id }) => id));
  expect(recentTexts[0]).toMatchObject({ senderName: technician.name, createdAt: texts[0].createdAt });
});
