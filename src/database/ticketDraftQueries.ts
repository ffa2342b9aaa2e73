import { and, desc, eq, sql as sqlTemplate } from 'drizzle-orm';
import type { NewTicketDraft } from '@/types/tickets';
import type { Sql } from './LocalDatabase';
import { formDrafts } from './schema';

/** Returns the ticket id of the last changed New ticket draft: of `subscriberId` if given, else of any subscriber. */
export async function findDraftTicketId(
  sql: Sql,
  subscriberId: string | undefined,
): Promise<string | undefined> {
  const rows = await sql
    .select()
    .from(formDrafts)
    .where(and(eq(formDrafts.formName, 'newTicket'), eq(formDrafts.editedSequenceNumber, 0)))
    // `saveDraft` inserts a new row on every change.
    .orderBy(desc(sqlTemplate`rowid`));
  return rows.find(({ data }) => !subscriberId || (data as NewTicketDraft).subscriber?.id === subscriberId)
    ?.recordId;
}
