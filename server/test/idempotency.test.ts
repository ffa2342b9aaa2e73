import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { notes } from '../src/database/schema/index.js';
import { buildNote, createTask, createUser } from './support/factories.js';
import { client, readTask, technician, tenant } from './support/technician.js';
import { createClient, database } from './support/test-server.js';
import { setCurrentTime } from './support/time.js';

/** Creates a task and a completion request for it, which `send` repeats with one key. */
async function createCompletion(taskValues = {}) {
  const task = await createTask(technician, taskValues);
  const key = randomUUID();
  const note = buildNote();
  return { task, key, note, send: (body = { note }) => client.post(`/tasks/${task.id}/complete`, body, key) };
}

/** Runs the PL/pgSQL `statement` at each insert of a note, until the returned function is called. */
async function injectNoteFault(statement) {
  await database.execute(`
    create function inject_fault() returns trigger language plpgsql as $$ begin ${statement}; return new; end $$;
    create trigger inject_fault before insert on notes for each row execute function inject_fault()`);
  const removeFault = async () =>
    void (await database.execute('drop function if exists inject_fault cascade'));
  onTestFinished(removeFault);
  return removeFault;
}

describe('a write', () => {
  it('needs an Idempotency-Key', async () => {
    const { send } = await createCompletion();

    expect(await send().unset('Idempotency-Key')).toMatchObject({
      status: 422,
      body: { errors: [{ field: 'idempotency-key' }] },
    });
  });

  it('is applied once when duplicates arrive concurrently', async () => {
    const { task, send } = await createCompletion();

    const responses = await Promise.all(Array.from({ length: 15 }, () => send()));

    expect(responses.map(({ status }) => status)).toEqual(Array(15).fill(200));
    expect((await readTask(task)).notes).toHaveLength(1);
  });

  it('is replayed with the current record', async () => {
    const { task, note, send } = await createCompletion();
    const laterNote = buildNote('Added later.');
    await send();
    await client.post('/notes', { ...laterNote, parentType: 'task', parentId: task.id });

    expect(await send()).toMatchObject({ status: 200, body: { notes: [note, laterNote] } });
  });

  it('is replayed when its properties arrive in another order', async () => {
    const { send } = await createCompletion({ type: 'survey' });
    await send({ fields: { serviceability: 'serviceable', hazards: 'Dog' } });

    expect((await send({ fields: { hazards: 'Dog', serviceability: 'serviceable' } })).status).toBe(200);
  });

  it('is replayed with its rejection after the cause has gone', async () => {
    const { task, send } = await createCompletion({ status: 'open' });
    await send();
    await client.post(`/tasks/${task.id}/start`);

    expect(await send()).toMatchObject({ status: 409, body: { code: 'task_not_started' } });
  });

  it('is refused when its key was used with another payload', async () => {
    const { send } = await createCompletion();
    await send();

    expect(await send({ note: buildNote() })).toMatchObject({
      status: 422,
      body: { code: 'idempotency_key_reused' },
    });
  });

  it('is refused when its key was used for another record', async () => {
    const { key, note, send } = await createCompletion();
    const otherTask = await createTask(technician);
    await send();

    expect((await client.post(`/tasks/${otherTask.id}/complete`, { note }, key)).body.code).toBe(
      'idempotency_key_reused',
    );
  });

  it('is rolled back after an unexpected error, and replayed with that 500', async () => {
    const { task, send } = await createCompletion();
    const removeFault = await injectNoteFault(`raise 'injected fault'`);
    await send();
    await removeFault();

    expect(await send()).toMatchObject({ status: 500, body: { code: 'write_failed' } });
    expect((await readTask(task)).status).toBe('in_progress');
  });

  it.each([
    ['a deadlock', 'raise deadlock_detected'],
    ['a lost database connection', 'perform pg_terminate_backend(pg_backend_pid()), pg_sleep(5)'],
  ])('succeeds with the same key after %s', async (_description, statement) => {
    const { send } = await createCompletion();
    const removeFault = await injectNoteFault(statement);
    const failedResponse = await send();
    await removeFault();

    const response = await send();

    expect([failedResponse.body.code, response.status]).toEqual(['service_unavailable', 200]);
  });
});

describe('GET /idempotency-keys/{key}', () => {
  it('returns the status and the record of a success', async () => {
    const { task, key, send } = await createCompletion();
    await send();

    expect((await client.get(`/idempotency-keys/${key}`)).body).toEqual({
      status: 200,
      record: await readTask(task),
    });
  });

  it('returns the problem of a rejection', async () => {
    const { key, send } = await createCompletion();
    const { body: problem } = await send({});

    expect((await client.get(`/idempotency-keys/${key}`)).body).toEqual({ status: 422, problem });
  });

  it("answers 404 for another user's key", async () => {
    const { key, send } = await createCompletion();
    await send();
    const otherClient = await createClient(await createUser(tenant));

    expect((await otherClient.get(`/idempotency-keys/${key}`)).status).toBe(404);
  });
});

describe('POST /idempotency-keys/{key}/cancel', () => {
  it('keeps a late request from applying', async () => {
    const { task, key, send } = await createCompletion();

    await client.post(`/idempotency-keys/${key}/cancel`);

    expect(await send()).toMatchObject({ status: 409, body: { code: 'request_cancelled' } });
    expect((await readTask(task)).status).toBe('in_progress');
  });

  it('returns the success of a write that was applied', async () => {
    const { key, send } = await createCompletion();
    await send();

    expect((await client.post(`/idempotency-keys/${key}/cancel`)).body).toMatchObject({
      status: 200,
      record: { status: 'completed' },
    });
  });

  it('reports the outcome that a concurrent write receives', async () => {
    const { key, send } = await createCompletion();

    const [write, cancellation] = await Promise.all([send(), client.post(`/idempotency-keys/${key}/cancel`)]);

    expect(cancellation.body.status).toBe(write.status);
  });
});

describe('Action-Age-Ms', () => {
  it.each([
    [3_600_000, '2020-01-01T11:00:00.000Z'],
    [-3_600_000, '2020-01-01T12:00:00.000Z'],
  ])('of %i at 12:00 gives the action time %s', async (actionAgeMs, expectedTime) => {
    const { send } = await createCompletion({ startedAt: '2020-01-01T08:00:00Z' });
    setCurrentTime('2020-01-01T12:00:00Z');

    const response = await send().set('Action-Age-Ms', actionAgeMs);

    expect(response.body).toMatchObject({ completedAt: expectedTime, notes: [{ createdAt: expectedTime }] });
  });

  it('does not move the completion before the start', async () => {
    const { task, send } = await createCompletion();

    expect((await send().set('Action-Age-Ms', 60_000)).body.completedAt).toBe(task.startedAt);
  });

  it('does not change the receipt time', async () => {
    const { task, note, send } = await createCompletion();

    await send().set('Action-Age-Ms', 3_600_000);

    const storedNote = await database.query.notes.findFirst({ where: eq(notes.id, note.id) });
    expect(Date.parse(storedNote.receivedAt)).toBeGreaterThanOrEqual(Date.parse(task.createdAt));
  });
});
