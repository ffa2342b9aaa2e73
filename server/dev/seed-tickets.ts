import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { ticketPriority, ticketStatus } from '../src/database/schema/index.js';
import { findReferencedSubscribers } from '../src/modules/imports/subscriber-references.js';
import { insertTicket } from '../src/modules/tickets/tickets.repository.js';
import { getUserByEmail } from '../src/modules/users/users.service.js';
import { readSeedRecords, type SeedScope } from './seed-data.js';
import { seedNotes, seedNotesSchema } from './seed-notes.js';

const seedTicketSchema = z.strictObject({
  subject: z.string(),
  accountNo: z.string(),
  status: z.enum(ticketStatus.enumValues),
  priority: z.enum(ticketPriority.enumValues),
  createdByEmail: z.string(),
  createdAt: z.string(),
  notes: seedNotesSchema,
});

export async function seedTickets(scope: SeedScope): Promise<void> {
  const { database, tenant } = scope;
  const tickets = readSeedRecords(scope, 'tickets', seedTicketSchema);
  const subscribers = await findReferencedSubscribers(scope, tickets);

  for (const { accountNo, createdByEmail, notes, ...values } of tickets) {
    const subscriberId = subscribers.get(accountNo)?.id;
    if (!subscriberId) throw new Error(`Seed ticket "${values.subject}" has unknown accountNo ${accountNo}.`);
    const author = await getUserByEmail(database, tenant.id, createdByEmail);
    const id = randomUUID();
    await insertTicket(database, { ...values, tenantId: tenant.id, id, subscriberId, createdBy: author.id });
    await seedNotes(scope, { parentType: 'ticket', parentId: id }, notes);
  }
}
