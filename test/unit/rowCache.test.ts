import { insertAttachments, listUploads, updateUpload } from '@/database/attachmentQueries';
import { LocalDatabase } from '@/database/LocalDatabase';
import { deleteUnsentChange, insertProcess, listUnsentChanges } from '@/database/queueQueries';
import { findRecord, listRecords, replaceRecords, saveRecords } from '@/database/recordQueries';
import { openNodeSqliteConnection } from '../fakes/openNodeSqliteConnection';

const TASK = { id: 'b', status: 'open' };
const PROCESS = {
  id: 'process',
  idempotencyKey: 'key',
  kind: 'task_start',
  recordType: 'task',
  recordId: TASK.id,
  payload: {},
  payloadVersion: 1,
  state: 'pending',
  createdAt: '2027-01-11T12:00:00Z',
};
const ATTACHMENT = {
  id: 'photo',
  parentType: 'task',
  parentId: TASK.id,
  kind: 'photo',
  mime: 'image/jpeg',
  sizeBytes: 100,
  fileName: 'photo.jpg',
  createdAt: '2027-01-11T12:00:00Z',
};

let connection;
let database: LocalDatabase;

function listTasks() {
  return database.read((sql) => listRecords(sql, 'task'));
}

beforeEach(async () => {
  connection = openNodeSqliteConnection();
  database = await LocalDatabase.open(connection);
  await database.write('records', (sql) => saveRecords(sql, 'task', [TASK]));
  await listTasks();
  await database.read(listUnsentChanges);
});

afterEach(() => database.close());

it('reads listed records and unsent changes without a statement', async () => {
  await database.write('records', (sql) => insertProcess(sql, PROCESS));
  const query = jest.spyOn(connection, 'query');

  const results = [await listTasks(), await database.read(listUnsentChanges)];

  expect(results).toMatchObject([[TASK], [{ ...PROCESS, sequenceNumber: 1, attempts: 0 }]]);
  expect(query).not.toHaveBeenCalled();
});

it('drops the changes of a transaction that rolls back', async () => {
  const write = database.write('records', async (sql) => {
    await saveRecords(sql, 'task', [{ ...TASK, status: 'completed' }]);
    await insertProcess(sql, PROCESS);
    throw new Error('The disk is full.');
  });

  await expect(write).rejects.toThrow('The disk is full.');
  expect(await listTasks()).toEqual([TASK]);
  expect(await database.read(listUnsentChanges)).toEqual([]);
});

it('caches a process as SQLite returns it', async () => {
  await database.write('records', (sql) => insertProcess(sql, { ...PROCESS, payload: { note: undefined } }));
  const cachedChanges = await database.read(listUnsentChanges);

  database = await LocalDatabase.open(connection);

  expect(await database.read(listUnsentChanges)).toStrictEqual(cachedChanges);
});

it('does not reuse the sequence number of a deleted process after a restart', async () => {
  await database.write('records', (sql) => insertProcess(sql, PROCESS));
  await database.write('records', (sql) => deleteUnsentChange(sql, 1));
  database = await LocalDatabase.open(connection);

  await database.write('records', (sql) => insertProcess(sql, PROCESS));

  expect(await database.read(listUnsentChanges)).toMatchObject([{ sequenceNumber: 2 }]);
});

it('lists an added record in order of id', async () => {
  await database.write('records', (sql) => saveRecords(sql, 'task', [{ id: 'a' }]));

  expect(await listTasks()).toEqual([{ id: 'a' }, TASK]);
});

it('keeps the identity of a record that a sync did not change', async () => {
  const [taskBeforeSync] = await listTasks();

  await database.write('records', (sql) => replaceRecords(sql, 'task', [{ ...TASK }], []));

  expect((await listTasks())[0]).toBe(taskBeforeSync);
});

it('lists the other records of a type after one of them was read', async () => {
  await database.write('records', (sql) => saveRecords(sql, 'task', [{ id: 'a' }]));
  database = await LocalDatabase.open(connection);

  await database.read((sql) => findRecord(sql, 'task', TASK.id));

  expect(await listTasks()).toEqual([{ id: 'a' }, TASK]);
});

it('lists the uploads again after one of them changed', async () => {
  await database.write('records', (sql) => insertAttachments(sql, [ATTACHMENT], 'pending'));
  await database.read(listUploads);

  await database.write('records', (sql) => updateUpload(sql, ATTACHMENT.id, { state: 'failed' }));

  expect(await database.read(listUploads)).toMatchObject([{ id: ATTACHMENT.id, state: 'failed' }]);
});

it('does not find an evicted record', async () => {
  await database.write('records', (sql) => replaceRecords(sql, 'task', [], []));

  expect(await database.read((sql) => findRecord(sql, 'task', TASK.id))).toBeUndefined();
});
