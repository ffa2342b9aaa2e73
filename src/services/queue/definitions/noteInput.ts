import { findDraft, saveDraft } from '@/database/draftQueries';
import type { Sql } from '@/database/LocalDatabase';
import { i18n } from '@/locales/i18n';
import type { UserAction } from '@/services/queue/ProcessDefinition';
import type { Note, Schemas } from '@/types/api';

export type NoteInput = Schemas['NoteInput'];

export function joinNoteBodies(...bodies: (string | undefined)[]): string {
  return bodies.filter(Boolean).join('\n\n');
}

export function describeNote(body: string | undefined): string[] {
  return body ? [i18n.t('processes.input.note', { body })] : [];
}

export function buildNote(
  parent: Pick<Note, 'parentType' | 'parentId' | 'isAddedAfterStart'>,
  input: NoteInput,
  { user, createdAt }: UserAction,
): Note {
  return { ...parent, ...input, authorId: user.id, authorName: user.name, createdAt };
}

export async function restoreNoteDraft(
  sql: Sql,
  recordId: string,
  payload: NoteInput,
  editedSequenceNumber: number,
): Promise<void> {
  const key = { recordId, formName: 'note' } as const;
  const { body } = (await findDraft(sql, { ...key, editedSequenceNumber })) ?? payload;
  const draft = await findDraft(sql, key);
  await saveDraft(sql, key, { body: joinNoteBodies(body, draft?.body) });
}
