import { randomUUID } from 'node:crypto';
import { buildNote, buildProblemResponse, signIn } from './support/ContractClient';
import { SEED_EMAILS, SEED_TASKS } from './support/seed';
import { SERVERS } from './support/servers';

describe.each(SERVERS)('idempotency keys on the $name server', ({ seedServer }) => {
  let client;
  let task;
  let key;
  beforeEach(async () => {
    client = await signIn(await seedServer());
    task = await client.getTask(SEED_TASKS.openInstall);
    key = randomUUID();
  });

  it('applies concurrent duplicates once', async () => {
    const note = buildNote(task);

    const responses = await Promise.all([1, 2, 3].map(() => client.sendWrite('/notes', note, { key })));

    expect(responses.map(({ status }) => status)).toEqual([201, 201, 201]);
    expect((await client.getTask(task.externalId)).notes).toMatchObject([note]);
  });

  it('replays a success with the current record', async () => {
    const note = buildNote(task);
    await client.sendWrite(`/tasks/${task.id}/start`, undefined, { key });
    await client.sendWrite('/notes', note);

    const response = await client.sendWrite(`/tasks/${task.id}/start`, undefined, { key });

    expect(response).toMatchObject({ status: 200, body: { notes: [note] } });
  });

  it('replays a rejection whose cause is gone', async () => {
    await client.sendWrite(`/tasks/${task.id}/complete`, {}, { key });
    await client.startTask(task.externalId);

    const response = await client.sendWrite(`/tasks/${task.id}/complete`, {}, { key });

    expect(response).toMatchObject(buildProblemResponse(409, 'task_not_started'));
  });

  it('rejects the same key with another payload', async () => {
    await client.sendWrite('/notes', buildNote(task), { key });

    const response = await client.sendWrite('/notes', buildNote(task), { key });

    expect(response).toMatchObject(buildProblemResponse(422, 'idempotency_key_reused'));
  });

  it('rejects a write that has no key', async () => {
    const response = await client.sendRequest('POST', '/notes', buildNote(task));

    const errors = [{ field: 'idempotency-key' }];
    expect(response).toMatchObject(buildProblemResponse(422, 'validation_failed', { errors }));
  });

  it('stores no outcome for a request that fails schema validation', async () => {
    await client.sendWrite('/notes', buildNote(task, ' '), { key });

    const response = await client.sendRead(`/idempotency-keys/${key}`);

    expect(response).toMatchObject(buildProblemResponse(404, 'not_found'));
  });

  it('reports a stored rejection', async () => {
    const rejection = await client.sendWrite(`/tasks/${task.id}/complete`, {}, { key });

    const response = await client.sendRead(`/idempotency-keys/${key}`);

    expect(response).toEqual({ status: 200, body: { status: 409, problem: rejection.body } });
  });

  it("does not report another user's key", async () => {
    await client.sendWrite('/notes', buildNote(task), { key });
    const officeClient = await signIn(client.server, SEED_EMAILS.office);

    const response = await officeClient.sendRead(`/idempotency-keys/${key}`);

    expect(response).toMatchObject(buildProblemResponse(404, 'not_found'));
  });

  it('rejects a write that arrives after its key was cancelled', async () => {
    await client.sendRequest('POST', `/idempotency-keys/${key}/cancel`);

    const response = await client.sendWrite('/notes', buildNote(task), { key });

    expect(response).toMatchObject(buildProblemResponse(409, 'request_cancelled'));
    expect((await client.getTask(task.externalId)).notes).toEqual([]);
  });

  it('answers a cancellation with the success that is already stored', async () => {
    const write = await client.sendWrite('/notes', buildNote(task), { key });

    const response = await client.sendRequest('POST', `/idempotency-keys/${key}/cancel`);

    expect(response).toEqual({ status: 200, body: { status: 201, record: write.body } });
  });
});
