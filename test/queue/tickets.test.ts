import { randomUUID } from 'node:crypto';
import { findDraft, saveDraft } from '@/database/draftQueries';
import { listUnsentChanges } from '@/database/queueQueries';
import { listRecords } from '@/database/recordQueries';
import { findRecordView } from '@/services/queue/recordViews';
import { MAX_RECENT_TICKET_COUNT, storeRecentTickets } from '@/services/sync/ticketCache';
import { FakeDisk } from '../fakes/FakeDisk';
import {
  createSession,
  createSubscriber,
  createTask,
  createTenantWithTechnician,
  getRow,
  listRows,
} from '../support/factories';
import { createTicket } from '../support/factories/tickets';
import { createFaultScope } from '../support/testServer';
import { openAccount } from './support/openAccount';

let account;
let disk;
let setFault;
let subscriber;
let technician;
let ticketId;

beforeEach(async () => {
  const faultScope = createFaultScope();
  const records = await createTenantWithTechnician();
  ({ setFault } = faultScope);
  ({ technician } = records);
  subscriber = await createSubscriber(records.tenant);
  ticketId = randomUUID();
  disk = new FakeDisk();
  account = await openAccount(disk, faultScope.apiUrl, await createSession(technician));
});

afterEach(async () => {
  await account.stop();
  disk.killConnections();
  disk.removeFiles();
});

function enqueueProcess(kind, payload) {
  return account.queue.enqueueProcess({ kind, recordId: ticketId, payload });
}

function enqueueCreation() {
  const note = { id: randomUUID(), body: 'First' };
  return enqueueProcess('ticket_create', {
    id: ticketId,
    subscriber,
    creator: technician,
    subject: 'Slow speeds',
    priority: 'low',
    note,
  });
}

/** Queues a ticket with a second note and a status change while offline, then sends under `faultName`. */
async function createTicketOffline(faultName) {
  await setFault('offline');
  await enqueueCreation();
  await enqueueProcess('ticket_note', { id: randomUUID(), body: 'Second' });
  await enqueueProcess('ticket_update', { fields: { status: 'pending' }, baseFields: { status: 'open' } });
  await account.processor.drainQueue();
  await setFault(faultName);
  await account.processor.drainQueue();
}

const listChanges = () => account.database.read(listUnsentChanges);
const findView = () => account.database.read((sql) => findRecordView(sql, technician, 'ticket', ticketId));
const listStoredIds = async () =>
  (await account.database.read((sql) => listRecords(sql, 'ticket'))).map(({ id }) => id);

describe('a ticket that is created offline', () => {
  it('shows at once, with the changes that depend on it', async () => {
    await createTicketOffline('offline');

    expect((await findView()).record).toMatchObject({
      status: 'pending',
      notes: [{ body: 'First' }, { body: 'Second' }],
    });
  });

  it('reaches the server with those changes', async () => {
    await createTicketOffline('none');

    expect(await getRow('tickets', { id: ticketId })).toMatchObject({ status: 'pending', priority: 'low' });
    expect(await listRows('notes', { ticketId })).toHaveLength(2);
  });

  it('is queued once when it is submitted twice', async () => {
    await setFault('offline');

    expect(await Promise.all([enqueueCreation(), enqueueCreation()])).toEqual(['enqueued', 'duplicate']);
  });

  it('is rolled back by a connectivity failure, while its dependents wait', async () => {
    await createTicketOffline('drop-response');

    expect(await findView()).toBeNull();
    expect((await listChanges()).map(({ state }) => state)).toEqual(['unconfirmed', 'pending', 'pending']);
  });

  it('is saved once after a lost response and Redo', async () => {
    await createTicketOffline('drop-response');
    await setFault('none');

    await account.queue.redoChange((await listChanges())[0]);
    await account.processor.drainQueue();

    expect(await listChanges()).toEqual([]);
    expect((await findView()).record).toMatchObject({
      status: 'pending',
      notes: [{ body: 'First' }, { body: 'Second' }],
    });
  });

  it('returns every note to the New ticket form when it is discarded', async () => {
    await createTicketOffline('conflict');
    await account.database.write('drafts', (sql) =>
      saveDraft(sql, { recordId: ticketId, formName: 'note' }, { body: 'Third' }),
    );

    await account.queue.discardProcess((await listChanges())[0]);

    expect(await listChanges()).toEqual([]);
    expect(
      await account.database.read((sql) => findDraft(sql, { recordId: ticketId, formName: 'newTicket' })),
    ).toMatchObject({
      subscriber: { id: subscriber.id },
      subject: 'Slow speeds',
      note: 'First\n\nSecond\n\nThird',
    });
  });
});

describe('the stored tickets', () => {
  function storeTickets(ids) {
    return account.database.write('records', (sql) =>
      storeRecentTickets(
        sql,
        ids.map((id) => ({ id })),
      ),
    );
  }

  function storeNewerTickets() {
    return storeTickets(Array.from({ length: MAX_RECENT_TICKET_COUNT }, () => randomUUID()));
  }

  it("include the open tickets of a task's subscriber, and no others", async () => {
    await createTask(technician, { subscriberId: subscriber.id });
    const openTicket = await createTicket(technician, { subscriberId: subscriber.id });
    await createTicket(technician, { subscriberId: subscriber.id, status: 'closed' });
    await createTicket(technician);

    await account.synchronizer.syncRecords();

    expect(await listStoredIds()).toEqual([openTicket.id]);
  });

  it('lose the least recent ticket past the limit', async () => {
    await storeTickets([ticketId]);
    await storeNewerTickets();

    await account.synchronizer.syncRecords();

    const storedIds = await listStoredIds();
    expect(storedIds).toHaveLength(MAX_RECENT_TICKET_COUNT);
    expect(storedIds).not.toContain(ticketId);
  });

  it('keep a ticket that has unsent input', async () => {
    await storeTickets([ticketId]);
    await account.database.write('drafts', (sql) =>
      saveDraft(sql, { recordId: ticketId, formName: 'note' }, { body: 'Draft' }),
    );
    await storeNewerTickets();

    await account.synchronizer.syncRecords();

    expect(await listStoredIds()).toContain(ticketId);
  });
});
