import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { buildNote, createTask, createUser } from './support/factories.js';
import { client, readTask, technician, tenant } from './support/technician.js';

function addNote(task, note = buildNote()) {
  return client.post('/notes', { ...note, parentType: 'task', parentId: task.id });
}

it('saves the text as typed, with its author', async () => {
  const note = buildNote(`Zoë’s "ONT" 📡\n100% <b>; --`);

  const response = await addNote(await createTask(technician), note);

  expect(response).toMatchObject({
    status: 201,
    body: { ...note, authorId: technician.id, authorName: technician.name },
  });
});

it.each([{ status: 'completed' }, { cancelledAt: '2027-01-01T00:00:00Z' }])(
  "accepts a note on another user's task with %j",
  async (values) => {
    const task = await createTask(await createUser(tenant), values);

    expect((await addNote(task)).status).toBe(201);
  },
);

it('accepts a note of 10,000 characters', async () => {
  expect((await addNote(await createTask(technician), buildNote('é'.repeat(10_000)))).status).toBe(201);
});

it.each([
  ['blank', ' \n'],
  ['too long', 'a'.repeat(10_001)],
])('rejects a note that is %s', async (_description, body) => {
  const response = await addNote(await createTask(technician), buildNote(body));

  expect(response).toMatchObject({ status: 422, body: { errors: [{ field: 'body' }] } });
});

it('does not overwrite a note whose id is submitted again', async () => {
  const task = await createTask(technician);
  const note = buildNote();
  await addNote(task, note);

  const response = await addNote(task, { ...note, body: 'Changed' });

  expect(response).toMatchObject({ status: 409, body: { code: 'duplicate_record' } });
  expect((await readTask(task)).notes).toMatchObject([note]);
});

it.each(['task', 'ticket'])('answers 404 for an unknown %s', async (parentType) => {
  expect((await client.post('/notes', { ...buildNote(), parentType, parentId: randomUUID() })).status).toBe(
    404,
  );
});

it('pages the notes, oldest first', async () => {
  const task = await createTask(technician);
  const notes = [buildNote('1'), buildNote('2'), buildNote('3')];
  for (const note of notes) await addNote(task, note);
  const path = `/notes?parentType=task&parentId=${task.id}&limit=2`;

  const { body: firstPage } = await client.get(path);
  const { body: lastPage } = await client.get(`${path}&cursor=${firstPage.nextCursor}`);

  expect([...firstPage.items, ...lastPage.items]).toMatchObject(notes);
  expect(lastPage.nextCursor).toBeNull();
});
