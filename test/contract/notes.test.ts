import { randomUUID } from 'node:crypto';
import { buildNote, buildProblemResponse, signIn } from './support/ContractClient';
import { SEED_TASKS } from './support/seed';
import { SERVERS } from './support/servers';

describe.each(SERVERS)('notes on the $name server', ({ seedServer }) => {
  let client;
  let task;
  beforeEach(async () => {
    client = await signIn(await seedServer());
    task = await client.getTask(SEED_TASKS.completedInstall);
  });

  it('accepts a note on a completed task', async () => {
    const note = buildNote(task);

    const response = await client.sendWrite('/notes', note);

    expect(response).toMatchObject({
      status: 201,
      body: { ...note, authorName: 'Sam Whitaker', isAddedAfterStart: true },
    });
  });

  it('lists notes in the order of receipt, whatever their action time', async () => {
    const note = buildNote(task);
    await client.sendWrite('/notes', note, { headers: { 'Action-Age-Ms': String(7 * 86_400_000) } });

    const { body } = await client.sendRead(`/notes?parentType=task&parentId=${task.id}`);

    expect(body.items.map(({ id }) => id)).toEqual([task.completionNoteId, note.id]);
  });

  it.each([
    ['blank', ' \n'],
    ['over the length limit', 'x'.repeat(10_001)],
  ])('rejects a body that is %s', async (_description, body) => {
    const response = await client.sendWrite('/notes', buildNote(task, body));

    expect(response).toMatchObject(
      buildProblemResponse(422, 'validation_failed', { errors: [{ field: 'body' }] }),
    );
  });

  it('rejects a note id that already exists', async () => {
    const response = await client.sendWrite('/notes', { ...buildNote(task), id: task.completionNoteId });

    expect(response).toMatchObject(buildProblemResponse(409, 'duplicate_record'));
  });

  it('answers 404 for a parent that does not exist', async () => {
    const response = await client.sendWrite('/notes', buildNote({ id: randomUUID() }));

    expect(response).toMatchObject(buildProblemResponse(404, 'not_found'));
  });
});
