import { describe, expect, it } from 'vitest';
import { createSubscriber } from './support/factories.js';
import { client, technician, tenant } from './support/technician.js';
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
