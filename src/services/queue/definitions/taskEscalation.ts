import { findDraft, saveDraft } from '@/database/draftQueries';
import { i18n } from '@/locales/i18n';
import type { ProcessDefinition } from '@/services/queue/ProcessDefinition';
import type { Schemas, Task } from '@/types/api';
import { describeNote, joinNoteBodies } from './noteInput';
import { storeTask } from './taskRecord';

export const taskEscalation: ProcessDefinition<Schemas['EscalateTaskRequest'], 'task', Task> = {
  recordType: 'task',
  payloadVersion: 1,
  sendRequest: (client, { recordId, payload, header }) =>
    client.POST('/tasks/{id}/escalations', { params: { path: { id: recordId }, header }, body: payload }),
  storeResponse: storeTask,
  isApplied: (task, { ticketId }) => task.tickets.some((ticket) => ticket.id === ticketId),
  applyOptimistically: (task, { ticketId, reason }, { user, createdAt }) => ({
    ...task,
    tickets: [
      ...task.tickets,
      {
        id: ticketId,
        subscriberId: task.subscriberId,
        taskId: task.id,
        subject: i18n.t(`processes.escalationSubject.${reason}`),
        status: 'open',
        priority: 'normal',
        createdBy: user.id,
        createdAt,
      },
    ],
  }),
  describeInput: ({ reason, notes }) => ({
    title: i18n.t('processes.title.taskEscalation'),
    inputLines: [
      i18n.t(`processes.escalationSubject.${reason}`),
      ...notes.flatMap((note) => describeNote(note.body)),
    ],
  }),
  async restoreDraft(sql, recordId, payload, editedSequenceNumber) {
    const key = { recordId, formName: 'escalation' } as const;
    const { reason, note } = (await findDraft(sql, { ...key, editedSequenceNumber })) ?? {
      reason: payload.reason,
      note: joinNoteBodies(...payload.notes.map(({ body }) => body)),
    };
    const draft = await findDraft(sql, key);
    await saveDraft(sql, key, {
      reason: draft?.reason ?? (reason === 'unsent_work' ? 'other' : reason),
      note: joinNoteBodies(note, draft?.note),
    });
  },
};
