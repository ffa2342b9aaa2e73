import { expect, it } from 'vitest';
import { seedAttachments } from '../dev/seed-attachments.js';
import { seedDatabase } from '../dev/seed.js';
import { attachments } from '../src/database/schema/index.js';
import { context, database } from './support/test-server.js';

it('uploads the seed photos', async () => {
  await seedDatabase(database);

  await seedAttachments(database, context.fileStorage);

  expect(await database.select().from(attachments)).toMatchObject(Array(3).fill({ uploadState: 'uploaded' }));
});
