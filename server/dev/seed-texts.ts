import { z } from 'zod';
import { textChannel, textFailureReason, textStatus } from '../src/database/schema/index.js';
import { findReferencedSubscribers } from '../src/modules/imports/subscriber-references.js';
import { findRecipient, insertText } from '../src/modules/texts/texts.repository.js';
import { getUserByEmail } from '../src/modules/users/users.service.js';
import { readSeedRecords, type SeedScope } from './seed-data.js';

const seedTextSchema = z.strictObject({
  accountNo: z.string(),
  senderEmail: z.string(),
  body: z.string(),
  channel: z.enum(textChannel.enumValues),
  status: z.enum(textStatus.enumValues),
  failureReason: z.enum(textFailureReason.enumValues).nullable(),
  createdAt: z.string(),
});

export async function seedTexts(scope: SeedScope): Promise<void> {
  const { database, tenant } = scope;
  const texts = readSeedRecords(scope, 'texts', seedTextSchema);
  const subscribers = await findReferencedSubscribers(scope, texts);

  for (const { accountNo, senderEmail, ...values } of texts) {
    const subscriberId = subscribers.get(accountNo)?.id;
    const recipient = subscriberId && (await findRecipient(database, tenant.id, subscriberId));
    if (!recipient) throw new Error(`A seed text has unknown accountNo ${accountNo}.`);
    const sender = await getUserByEmail(database, tenant.id, senderEmail);
    await insertText(database, {
      ...values,
      tenantId: tenant.id,
      subscriberId,
      senderId: sender.id,
      recipientNumber: recipient.phone,
    });
  }
}
