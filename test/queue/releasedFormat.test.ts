import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { findDraft } from '@/database/draftQueries';
import { listUnsentChanges } from '@/database/queueQueries';
import { searchStock } from '@/database/stockQueries';
import { findDefinition } from '@/services/queue/processDefinitions';
import { listRecordViews, listTaskProjectionViews } from '@/services/queue/recordViews';
import { SessionManager } from '@/services/session/SessionManager';
import { createMemorySecureStorage } from '../fakes/createMemorySecureStorage';
import { FakeDisk } from '../fakes/FakeDisk';
import { FakeFileStorage } from '../fakes/FakeFileStorage';
import { createSession, getRow, listRows } from '../support/factories';
import { DOCUMENT, PHOTO } from '../support/pickedFiles';
import { getServerUrl } from '../support/testServer';
import { createReleasedRows, IDS } from './support/releasedRows';

const DATABASE_DUMP = readFileSync(path.join(__dirname, 'fixtures/release-1.0.0.sql'), 'utf8');
/** A minute after the last change in the dump, because the server refuses a text older than 15 minutes. */
const UPGRADE_TIME = Date.parse('2027-01-11T01:26:00Z');
const UNSENT_FILES = {
  [`${IDS.announcedPhoto}.jpg`]: PHOTO.bytes,
  '0d749b2b-b915-4bba-bd8d-a47ee8a25ed0.jpg': PHOTO.bytes,
  '5aca9912-7bae-4032-a06d-0c74e398ff1c.pdf': DOCUMENT.bytes,
};

let technician;
let account;
let disk: FakeDisk;

/** Stores the session, the database and the files under their released names, and launches the app. */
async function launchUpgradedApp() {
  const apiUrl = getServerUrl();
  const storageKey = `127-0-0-1-${new URL(apiUrl).port}_${technician.id}`;
  const { token } = await createSession(technician);
  const credential = { apiUrl, userId: technician.id, email: technician.email, token };
  const secureStorage = createMemorySecureStorage();
  await secureStorage.setItem(
    'session',
    JSON.stringify({ ...credential, expiryTime: UPGRADE_TIME + 60_000 }),
  );

  const { openSqliteConnection } = disk;
  const connection = await openSqliteConnection(`${storageKey}.db`);
  await connection.execute(DATABASE_DUMP);
  await connection.close();
  const fileStorage = new FakeFileStorage();
  for (const [fileName, bytes] of Object.entries(UNSENT_FILES))
    fileStorage.files.set(`document/uploads/${storageKey}/${fileName}`, bytes);

  const services = { apiUrl, generateId: randomUUID, openSqliteConnection, secureStorage, fileStorage };
  const sessionManager = new SessionManager(services);
  await sessionManager.restoreSession();
  return sessionManager.state.getValue().account;
}

function listChanges() {
  return account.database.read(listUnsentChanges);
}

async function listColumn(tableName: string, columnName: string) {
  const rows = await listRows(tableName, { tenantId: technician.tenantId });
  return rows.map((row) => row[columnName]).sort();
}

beforeAll(async () => {
  jest.spyOn(Date, 'now').mockReturnValue(UPGRADE_TIME);
  technician = await createReleasedRows();
  disk = new FakeDisk();
  account = await launchUpgradedApp();
});

afterAll(async () => {
  await account.stop();
  disk.removeFiles();
});

describe('the database of release 1.0.0', () => {
  it('opens with every unsent change in a form that can be sent', async () => {
    const changes = await listChanges();

    expect(changes.filter(findDefinition).map(({ kind, state }) => `${state} ${kind}`)).toEqual([
      'failed task_update',
      'unconfirmed text',
      'pending task_start',
      'pending task_update',
      'pending task_note',
      'pending task_attachment',
      'pending task_complete',
      'pending assign_hardware',
      'pending ont_swap',
      'pending task_escalation',
      'pending ticket_create',
      'pending ticket_update',
      'pending ticket_note',
      'pending ticket_attachment',
      'pending text',
    ]);
  });

  it('shows its tasks with the pending changes applied', async () => {
    const views = await account.database.read((sql) => listRecordViews(sql, technician, 'task'));

    expect(views.find(({ record }) => record.id === IDS.install).record).toMatchObject({
      status: 'completed',
      fields: { opticalPowerDbm: '-19.4', ontLocation: 'Hall closet' },
      notes: [{ body: 'Gate code is 4412.' }, { body: 'Zoë’s Wi-Fi works 👍' }],
    });
  });

  it('lists the projection of each task with the values of the whole task', async () => {
    const projectionViews = await account.database.read((sql) => listTaskProjectionViews(sql, technician));

    const views = await account.database.read((sql) => listRecordViews(sql, technician, 'task'));
    expect(projectionViews).toHaveLength(4);
    expect(views).toMatchObject(projectionViews);
  });

  it('finds a device in its stock cache', async () => {
    const devices = await account.database.read((sql) => searchStock(sql, 'hwtc', 20));

    expect(devices).toMatchObject([{ id: IDS.newOnt }]);
  });

  it.each([
    [
      { formName: 'task', recordId: IDS.swapTask },
      { fields: { opticalPowerDbm: '-21' }, note: 'Task draft' },
    ],
    [
      { formName: 'task', recordId: IDS.repair, editedSequenceNumber: 2 },
      { fields: { resolution: 'Edit draft' } },
    ],
    [{ formName: 'note', recordId: IDS.ticket }, { body: 'Note draft' }],
    [
      { formName: 'escalation', recordId: IDS.swapTask },
      { reason: 'unsafe', note: 'Escalation draft' },
    ],
    [{ formName: 'ontSwap', recordId: IDS.swapTask }, { newDevice: { identifiers: ['HWTC8A41F3D1'] } }],
    [{ formName: 'text', recordId: IDS.subscriber }, { body: 'Text draft' }],
    [
      { formName: 'newTicket', recordId: IDS.draftTicket },
      { subject: 'Ticket draft', priority: 'low' },
    ],
  ])('opens with the draft %j', async (key, expectedDraft) => {
    expect(await account.database.read((sql) => findDraft(sql, key))).toMatchObject(expectedDraft);
  });

  describe('after a Retry, a Redo and a send', () => {
    beforeAll(async () => {
      const [failedProcess, unconfirmedChange] = await listChanges();
      await account.queue.retryProcess(failedProcess);
      await account.queue.redoChange(unconfirmedChange);
      await account.processor.drainQueue();
      await account.uploadWorker.sendUploads();
    });

    it('holds no unsent change', async () => {
      expect(await listChanges()).toEqual([]);
    });

    it('has saved the fields and statuses', async () => {
      const { tenantId } = technician;

      expect(await getRow('tasks', { tenantId, id: IDS.install })).toMatchObject({
        status: 'completed',
        fields: {
          opticalPowerDbm: '-19.4',
          downloadMbps: '940',
          dropType: 'buried',
          ontLocation: 'Hall closet',
        },
      });
      expect(await getRow('tasks', { tenantId, id: IDS.repair })).toMatchObject({
        fields: { resolution: 'Respliced the drop.' },
      });
      expect(await getRow('tickets', { tenantId, id: IDS.ticket })).toMatchObject({ status: 'resolved' });
    });

    it('has returned the old ONT and installed the three devices', async () => {
      expect(await listColumn('devices', 'state')).toEqual([
        'installed',
        'installed',
        'installed',
        'returned',
      ]);
    });

    it('has raised each ticket once', async () => {
      expect(await listColumn('tickets', 'subject')).toEqual([
        "Can't finish: no light",
        'No light on the ONT',
        'Slow in the evening',
      ]);
    });

    it('has saved each note once', async () => {
      expect(await listColumn('notes', 'body')).toEqual([
        'About 40 Mbps after 7 PM.',
        'Gate code is 4412.',
        'No light at the terminal.',
        'Replaced the connector.',
        'The old ONT had water damage.',
        'Zoë’s Wi-Fi works 👍',
      ]);
    });

    it('has saved each text once', async () => {
      expect(await listColumn('textMessages', 'body')).toEqual(['I am outside.', 'On my way.']);
    });

    it('has uploaded the announced file and the two queued ones', async () => {
      expect(await listColumn('attachments', 'uploadState')).toEqual(['uploaded', 'uploaded', 'uploaded']);
    });
  });
});
