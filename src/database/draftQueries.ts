import { and, eq, type SQL } from 'drizzle-orm';
import type { DraftKey, FormDrafts, FormName } from '@/types/drafts';
import type { Sql } from './LocalDatabase';
import { formDrafts } from './schema';

function matchDraft({ recordId, formName, editedSequenceNumber = 0 }: DraftKey): SQL | undefined {
  return and(
    eq(formDrafts.recordId, recordId),
    eq(formDrafts.formName, formName),
    eq(formDrafts.editedSequenceNumber, editedSequenceNumber),
  );
}

export async function findDraft<Name extends FormName>(
  sql: Sql,
  key: DraftKey<Name>,
): Promise<FormDrafts[Name] | null> {
  const [row] = await sql.select({ data: formDrafts.data }).from(formDrafts).where(matchDraft(key));
  return row ? (row.data as FormDrafts[Name]) : null;
}

/** Stores the draft, or deletes it if `draft` is null. */
export async function saveDraft<Name extends FormName>(
  sql: Sql,
  key: DraftKey<Name>,
  draft: FormDrafts[Name] | null,
): Promise<void> {
  await sql.delete(formDrafts).where(matchDraft(key));
  if (draft)
    await sql
      .insert(formDrafts)
      .values({ ...key, editedSequenceNumber: key.editedSequenceNumber ?? 0, data: draft });
}

export async function deleteEditDrafts(sql: Sql, sequenceNumber: number): Promise<void> {
  await sql.delete(formDrafts).where(eq(formDrafts.editedSequenceNumber, sequenceNumber));
}
