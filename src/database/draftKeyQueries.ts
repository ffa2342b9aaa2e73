import { eq } from 'drizzle-orm';
import type { DraftKey } from '@/types/drafts';
import type { Sql } from './LocalDatabase';
import { formDrafts } from './schema';

/** Lists the drafts of new input. A draft that edits a failed process is reached through that process. */
export function listDraftKeys(sql: Sql): Promise<DraftKey[]> {
  return sql
    .select({ recordId: formDrafts.recordId, formName: formDrafts.formName })
    .from(formDrafts)
    .where(eq(formDrafts.editedSequenceNumber, 0));
}

export async function hasEditDraft(sql: Sql, sequenceNumber: number): Promise<boolean> {
  const rows = await sql
    .select({ recordId: formDrafts.recordId })
    .from(formDrafts)
    .where(eq(formDrafts.editedSequenceNumber, sequenceNumber));
  return rows.length > 0;
}
