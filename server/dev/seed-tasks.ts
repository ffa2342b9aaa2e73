import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { taskRecordSchema } from '../src/modules/imports/imports.schemas.js';
import { upsertTasks } from '../src/modules/imports/task-upsert.service.js';
import { completeTask } from '../src/modules/tasks/task-completion.service.js';
import { startTask } from '../src/modules/tasks/tasks.service.js';
import { buildWriteScope, getWrittenId, readSeedRecords, type SeedScope } from './seed-data.js';
import { seedNotes, seedNotesSchema } from './seed-notes.js';

const seedTaskSchema = taskRecordSchema.extend({
  assigneeEmail: z.string(),
  notes: seedNotesSchema,
  startedAt: z.string().optional(),
  completion: z
    .strictObject({
      at: z.string(),
      fields: z.record(z.string(), z.string()),
      serials: z.array(z.string()).default([]),
      note: z.string(),
    })
    .optional(),
});

export async function seedTasks(scope: SeedScope): Promise<void> {
  const tasks = readSeedRecords(scope, 'tasks', seedTaskSchema);
  const results = await upsertTasks(scope, tasks);

  for (const [index, { assigneeEmail, notes, startedAt, completion }] of tasks.entries()) {
    const id = getWrittenId(results[index]);
    await seedNotes(scope, { parentType: 'task', parentId: id }, notes);
    if (startedAt) await startTask(await buildWriteScope(scope, assigneeEmail, startedAt), id);
    if (!completion) continue;
    await completeTask(await buildWriteScope(scope, assigneeEmail, completion.at), id, {
      fields: completion.fields,
      deviceIdentifiers: completion.serials.map((serial) => [serial]),
      note: { id: randomUUID(), body: completion.note },
    });
  }
}
