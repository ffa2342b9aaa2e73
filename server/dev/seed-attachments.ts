import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../src/database/connection.js';
import { tickets } from '../src/database/schema/index.js';
import type { FileStorage } from '../src/integrations/storage/file-storage.js';
import { addAttachment, getOwnAttachment } from '../src/modules/attachments/attachments.service.js';
import { confirmUpload } from '../src/modules/attachments/confirmation.service.js';
import { listTenantsByIdOrName } from '../src/modules/tenants/tenants.repository.js';
import { buildWriteScope, readSeedRecords, SEED_DIRECTORY, type SeedScope } from './seed-data.js';
import { SEED_ACCOUNTS } from './seed.js';

const seedPhotoSchema = z.strictObject({
  ticketSubject: z.string(),
  fileName: z.string(),
  uploaderEmail: z.string(),
  at: z.string(),
});

async function seedPhoto(
  scope: SeedScope,
  fileStorage: FileStorage,
  { ticketSubject, fileName, uploaderEmail, at }: z.infer<typeof seedPhotoSchema>,
): Promise<void> {
  const { database, tenant, directory } = scope;
  const ticket = await database.query.tickets.findFirst({
    where: and(eq(tickets.tenantId, tenant.id), eq(tickets.subject, ticketSubject)),
  });
  if (!ticket) throw new Error(`Seed photo ${fileName} has unknown ticketSubject "${ticketSubject}".`);
  const bytes = await readFile(new URL(`${directory}/photos/${fileName}`, SEED_DIRECTORY));
  const writeScope = await buildWriteScope(scope, uploaderEmail, at);

  const id = randomUUID();
  await addAttachment(writeScope, {
    id,
    parentType: 'ticket',
    parentId: ticket.id,
    kind: 'photo',
    mime: 'image/jpeg',
    sizeBytes: bytes.length,
    fileName,
  });
  const attachment = await getOwnAttachment(writeScope, id);
  await fileStorage.appendBytes(attachment.fileKey, [bytes]);
  await confirmUpload(database, fileStorage, attachment);
}

/** Runs after `seedDatabase`, and apart from it, because files are outside its transaction. */
export async function seedAttachments(database: Executor, fileStorage: FileStorage): Promise<void> {
  for (const { name, directory } of SEED_ACCOUNTS.tenants) {
    for (const tenant of await listTenantsByIdOrName(database, name)) {
      const scope = { database, tenant, directory };
      for (const photo of readSeedRecords(scope, 'attachments', seedPhotoSchema))
        await seedPhoto(scope, fileStorage, photo);
    }
  }
}
