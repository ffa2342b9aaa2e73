import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createSubscriber } from './support/factories.js';
import { client, technician, tenant } from './support/technician.js';
import { database } from './support/test-server.js';
import { createTicket } from './support/tickets.js';

const marcus = await createSubscriber(tenant, { name: 'Marcus Lightfoot', accountNo: 'AC-100233' });
await createTicket(technician, {
  subject: 'No light',
  subscriberId: marcus.id,
  createdAt: '2027-01-04T00:00:00Z',
});
await createTicket(technician, { subject: 'Red LIGHT', status: 'closed', createdAt: '2027-01-03T00:00:00Z' });
await createTicket(technician, {
  subject: 'Bury the drop',
  subscriberId: marcus.id,
  createdAt: '2027-01-02T00:00:00Z',
});
await createTicket(technician, { subject: '5% loss', createdAt: '2027-01-01T00:00:00Z' });

async function listSubjects(query) {
  const subjects = [];
  let cursor;
  do {
    const { body } = await client
      .get('/tickets')
      .query({ ...query, cursor })
      .expect(200);
    subjects.push(...body.items.map(({ subject }) => subject));
    cursor = body.nextCursor;
  } while (cursor);
  return subjects;
}

describe('GET /tickets', () => {
  it.each([
    ['lists the newest ticket first', {}, ['No light', 'Red LIGHT', 'Bury the drop', '5% loss']],
    ['filters by status', { status: 'closed' }, ['Red LIGHT']],
    ['matches part of a subject in any case', { q: 'ed li' }, ['Red LIGHT']],
    ["matches part of a subscriber's name", { q: 'marc' }, ['No light', 'Bury the drop']],
    ['ignores accents and punctuation', { q: 'búry, the' }, ['Bury the drop']],
    ['matches an account number', { q: 'ac-100233' }, ['No light', 'Bury the drop']],
    [
      'matches a phone number with a typographic dash',
      { q: '#202 555–0143', status: 'closed' },
      ['Red LIGHT'],
    ],
    ['treats a wildcard as text', { q: '%' }, ['5% loss']],
    ['combines a search with a status', { q: 'light', status: 'open' }, ['No light', 'Bury the drop']],
    [
      'lists each match once across pages',
      { q: 'light', limit: 1 },
      ['No light', 'Red LIGHT', 'Bury the drop'],
    ],
  ])('%s', async (_title, query, expectedSubjects) => {
    expect(await listSubjects(query)).toEqual(expectedSubjects);
  });
});

it("lists a subscriber's newer ticket before subjects that would fill the page", async () => {
  const subscriber = await createSubscriber(tenant, { name: 'Ana Splicer' });
  await createTicket(technician, { subject: 'Bad splice', createdAt: '2026-12-01T00:00:00Z' });
  await createTicket(technician, { subject: 'Redo splice', createdAt: '2026-12-02T00:00:00Z' });
  await createTicket(technician, {
    subject: 'Slow',
    subscriberId: subscriber.id,
    createdAt: '2026-12-03T00:00:00Z',
  });

  expect(await listSubjects({ q: 'splice', limit: 1 })).toEqual(['Slow', 'Redo splice', 'Bad splice']);
});

it('matches no text that spans the subject and the subscriber', async () => {
  expect(await listSubjects({ q: 'light marcus', limit: 1 })).toEqual([]);
});

it('matches a spaced phone number in a subject and on an account', async () => {
  const subscriber = await createSubscriber(tenant, { phone: '+13125550188' });
  await createTicket(technician, { subject: 'Call 312 555 0188', createdAt: '2026-11-02T00:00:00Z' });
  await createTicket(technician, {
    subject: 'No dial tone',
    subscriberId: subscriber.id,
    createdAt: '2026-11-01T00:00:00Z',
  });

  expect(await listSubjects({ q: '312 555 0188' })).toEqual(['Call 312 555 0188', 'No dial tone']);
});

it('keeps the position of a match whose subscriber has the longest details', async () => {
  // Distinct three-byte characters, which PostgreSQL cannot compress into an index entry.
  const buildText = (length, offset) =>
    String.fromCodePoint(...Array.from({ length }, (_, index) => 0x4e00 + offset + index * 37));
  const subscriber = await createSubscriber(tenant, {
    name: buildText(200, 0),
    address: `${buildText(490, 1)} Riverbank`,
  });
  const subject = buildText(200, 2);
  await createTicket(technician, { subject, subscriberId: subscriber.id, createdAt: '2026-10-03T00:00:00Z' });
  await createTicket(technician, { subject: 'Riverbank 2', createdAt: '2026-10-02T00:00:00Z' });
  await createTicket(technician, { subject: 'Riverbank 1', createdAt: '2026-10-01T00:00:00Z' });

  expect(await listSubjects({ q: 'riverbank', limit: 1 })).toEqual([subject, 'Riverbank 2', 'Riverbank 1']);
});

it('lists matches on both sides of 10,000 other tickets', async () => {
  const { id: subscriberId } = await createSubscriber(tenant, { name: 'Noor Pedestal' });
  await createTicket(technician, { subject: 'Open pedestal', createdAt: '2020-01-04T00:00:00Z' });
  await database.execute(sql`
    insert into tickets (tenant_id, subscriber_id, subject, created_by, created_at)
    select ${tenant.id}, ${marcus.id}, 'Other', ${technician.id}, '2020-01-03' from generate_series(1, 10000)`);
  await createTicket(technician, { subject: 'Bent pedestal', createdAt: '2020-01-02T00:00:00Z' });
  await createTicket(technician, { subject: 'No service', subscriberId, createdAt: '2020-01-01T00:00:00Z' });

  expect(await listSubjects({ q: 'pedestal', limit: 1 })).toEqual([
    'Open pedestal',
    'Bent pedestal',
    'No service',
  ]);
});
