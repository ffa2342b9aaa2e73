import { createTask } from '../support/factories.js';

export async function getSyncSnapshot({ technician }) {
  const task = await createTask(technician);
  return { query: { taskIds: task.id } };
}
