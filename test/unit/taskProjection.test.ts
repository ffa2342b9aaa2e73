import { LocalDatabase } from '@/database/LocalDatabase';
import { insertProcess } from '@/database/queueQueries';
import { listTaskProjections, replaceRecords, saveRecords } from '@/database/recordQueries';
import { listTaskProjectionViews } from '@/services/queue/recordViews';
import openApiDocument from '../../server/openapi.json';
import { openNodeSqliteConnection } from '../fakes/openNodeSqliteConnection';

const { Task, TaskSummary } = openApiDocument.components.schemas;
const USER = { id: 'sam', name: 'Sam Rivera' };
const PROJECTION = { id: 'b', status: 'open', subscriber: { name: 'Zoë "Z" O’Neil 👍' }, tickets: [] };
const TASK = { ...PROJECTION, notes: [] };

let connection;
let database: LocalDatabase;

/** Stores the tasks, and opens the database again with an empty cache. */
async function launchWithTasks(tasks) {
  await database.write('records', (sql) => saveRecords(sql, 'task', tasks));
  database = await LocalDatabase.open(connection);
}

function enqueueProcess(kind, payload = {}, state = 'pending') {
  const identity = { id: kind, idempotencyKey: kind, recordType: 'task', recordId: TASK.id };
  const process = { ...identity, kind, payload, state, payloadVersion: 1, createdAt: '2027-01-11T12:00:00Z' };
  return database.write('records', (sql) => insertProcess(sql, process));
}

function listViews() {
  return database.read((sql) => listTaskProjectionViews(sql, USER));
}

beforeEach(async () => {
  connection = openNodeSqliteConnection();
  database = await LocalDatabase.open(connection);
});

afterEach(() => database.close());

describe('listTaskProjections', () => {
  it("returns the fields of the API's task summary, and the tickets", async () => {
    await launchWithTasks([Object.fromEntries(Object.keys(Task.properties).map((key) => [key, key]))]);

    const [projection] = await database.read(listTaskProjections);

    expect(Object.keys(projection).sort()).toEqual(
      [...Object.keys(TaskSummary.properties), 'tickets'].sort(),
    );
  });

  it('lists the stored tasks in order of id', async () => {
    await launchWithTasks([TASK, { id: 'a' }]);

    expect(await database.read(listTaskProjections)).toEqual([{ id: 'a' }, PROJECTION]);
  });

  it('lists no record of another type', async () => {
    await database.write('records', (sql) => saveRecords(sql, 'ticket', [{ id: 'ticket' }]));

    expect(await database.read(listTaskProjections)).toEqual([]);
  });

  it('reads the projection index', async () => {
    const query = jest.spyOn(connection, 'query');

    await database.read(listTaskProjections);

    const plan = await connection.query(`EXPLAIN QUERY PLAN ${query.mock.lastCall[0]}`, []);
    expect(plan.join()).toContain('records_task_projection_index');
  });

  it('follows a sync that changes, adds and evicts tasks', async () => {
    await launchWithTasks([{ id: 'a' }, TASK]);
    await database.read(listTaskProjections);
    const syncedTasks = [{ ...PROJECTION, status: 'completed' }, { id: 'c' }];

    await database.write('records', (sql) => replaceRecords(sql, 'task', syncedTasks, []));

    expect(await database.read(listTaskProjections)).toEqual(syncedTasks);
  });

  it('returns the last saved version after a restart', async () => {
    await launchWithTasks([TASK]);

    await launchWithTasks([{ ...TASK, status: 'completed' }]);

    expect(await database.read(listTaskProjections)).toMatchObject([{ status: 'completed' }]);
  });
});

describe('listTaskProjectionViews', () => {
  beforeEach(() => launchWithTasks([TASK]));

  it('applies a change that alters the projection', async () => {
    await enqueueProcess('task_start');

    expect(await listViews()).toMatchObject([{ record: { status: 'in_progress' } }]);
  });

  it('lists a queued note without reading the whole task', async () => {
    await enqueueProcess('task_note', { id: 'note', body: 'Gate code is 4412.' });

    expect(await listViews()).toEqual([
      { record: PROJECTION, unsentChanges: [expect.objectContaining({ kind: 'task_note' })] },
    ]);
  });

  it('shows the confirmed status while a note blocks the task', async () => {
    await enqueueProcess('task_note', { id: 'note', body: 'Gate code is 4412.' }, 'failed');
    await enqueueProcess('task_start');

    expect(await listViews()).toMatchObject([
      { record: { status: 'open' }, blockingChange: { kind: 'task_note' } },
    ]);
  });
});
