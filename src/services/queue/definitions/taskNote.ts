import { findRecord, saveRecords } from '@/database/recordQueries';
import { i18n } from '@/locales/i18n';
import type { ProcessDefinition } from '@/services/queue/ProcessDefinition';
import type { Note } from '@/types/api';
import { upsertById } from '@/utils/collections';
import { describeNote, restoreNoteDraft, type NoteInput } from './noteInput';
import { addTaskNote } from './taskRecord';

export const taskNote: ProcessDefinition<NoteInput, 'task', Note> = {
  recordType: 'task',
  payloadVersion: 1,
  keepsProjection: true,
  sendRequest: (client, { recordId, payload, header }) =>
    client.POST('/notes', {
      params: { header },
      body: { ...payload, parentType: 'task', parentId: recordId },
    }),
  async storeResponse(sql, note) {
    const task = await findRecord(sql, 'task', note.parentId);
    if (task) await saveRecords(sql, 'task', [{ ...task, notes: upsertById(task.notes, note) }]);
  },
  isApplied: (task, { id }) => task.notes.some((note) => note.id === id),
  applyOptimistically: addTaskNote,
  describeInput: ({ body }) => ({ title: i18n.t('processes.title.note'), inputLines: describeNote(body) }),
  restoreDraft: restoreNoteDraft,
};
