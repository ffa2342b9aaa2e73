import { randomUUID } from 'node:crypto';
import { buildNote, buildProblemResponse, signIn } from './support/ContractClient';
import { SEED_TASKS } from './support/seed';
import { SERVERS } from './support/servers';

describe.each(SERVERS)('fault switches on the $name server', ({ seedServer }) => {
  let client;
  let task;
  beforeEach(async () => {
    client = await signIn(await seedServer());
    task = await client.getTask(SEED_TASKS.openInstall);
  });

  it('resets every connection while offline', async () => {
    await client.server.setFault('offline');

    const response = client.sendRead('/health');

    await expect(response).rejects.toThrow('fetch failed');
  });

  it('answers /health while a slow write waits, and commits the write afterwards', async () => {
    await client.server.setFault('slow', { delayMs: 3_000 });

    const writeResponse = client.sendWrite('/notes', buildNote(task));
    const firstResponse = await Promise.race([writeResponse, client.sendRead('/health')]);

    expect(firstResponse.body).toMatchObject({ service: 'demarc' });
    expect((await writeResponse).status).toBe(201);
  });

  it('answers a write with 409 and applies nothing during a conflict', async () => {
    await client.server.setFault('conflict', { code: 'task_cancelled' });

    const response = await client.sendWrite('/notes', buildNote(task));

    expect(response).toMatchObject(buildProblemResponse(409, 'task_cancelled'));
    expect((await client.getTask(task.externalId)).notes).toEqual([]);
  });

  it('commits a write whose response is dropped', async () => {
    const note = buildNote(task);
    const key = randomUUID();
    await client.server.setFault('drop-response');

    await expect(client.sendWrite('/notes', note, { key })).rejects.toThrow();

    expect((await client.sendRead(`/idempotency-keys/${key}`)).body).toMatchObject({
      status: 201,
      record: note,
    });
  });
});
