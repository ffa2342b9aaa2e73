import { randomUUID } from 'node:crypto';
import type { Schemas } from '@/types/api';
import { Collection } from '../Collection';
import type { SeedScope } from '../scopes';
import { readSeedRecords } from '../seedFiles';
import { users } from './accounts';
import { seedNotes, type SeedNote } from './notes';
import { getSubscriberId } from './subscribers';

type Ticket = Schemas['TicketSummary'];

interface SeedTicket extends Pick<Ticket, 'subject' | 'status' | 'priority' | 'createdAt'> {
  accountNo: string;
  createdByEmail: string;
  notes?: SeedNote[];
}

export const tickets = new Collection<Ticket>('Ticket');

export function seedTickets(scope: SeedScope): void {
  for (const record of readSeedRecords<SeedTicket>(scope, 'tickets')) {
    const { accountNo, createdByEmail, notes, ...values } = record;
    const id = randomUUID();
    tickets.insertRow(scope, {
      ...values,
      id,
      subscriberId: getSubscriberId(scope, accountNo),
      taskId: null,
      createdBy: users.getRowBy(scope, 'email', createdByEmail).id,
    });
    seedNotes(scope, { parentType: 'ticket', parentId: id }, notes);
  }
}
