import { buildNote, createTask } from '../support/factories.js';

export async function createNote({ technician }) {
  const task = await createTask(technician);
  return { body: { ...buildNote(), parentType: 'task', parentId: task.id } };
}

export async function listNotes({ technician, client }) {
  const task = await createTask(technician);
  const parent = { parentType: 'task', parentId: task.id };
  for (const note of [buildNote(), buildNote()])
    await client.post('/notes', { ...note, ...parent }).expect(201);
  return { query: parent };
}
