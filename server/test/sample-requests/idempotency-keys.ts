import { randomUUID } from 'node:crypto';
import { createTask } from '../support/factories.js';

export async function getWriteOutcome({ technician, client }) {
  const task = await createTask(technician, { status: 'open' });
  const key = randomUUID();
  await client.post(`/tasks/${task.id}/start`, undefined, key).expect(200);
  return { params: { key } };
}

export const cancelWrite = getWriteOutcome;
