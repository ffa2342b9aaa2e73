import { findDraft, saveDraft } from '@/database/draftQueries';
import { findRecord, saveRecords } from '@/database/recordQueries';
import { i18n } from '@/locales/i18n';
import type { ProcessDefinition } from '@/services/queue/ProcessDefinition';
import type { Schemas } from '@/types/api';
import type { TextMessage } from '@/types/texts';
import { joinNoteBodies } from './noteInput';

export type TextPayload = Schemas['TextInput'] & {
  /** When the user last confirmed the text, by the phone's clock. The server refuses a stale service text. */
  confirmedAt: string;
};

const text: ProcessDefinition<TextPayload, 'subscriber', TextMessage> = {
  recordType: 'subscriber',
  payloadVersion: 1,
  // An earlier text can fail while the phone's composer is open, and the text that it sends must be logged.
  isAcceptedWhileBlocked: true,
  sendRequest(client, { recordId, payload: { confirmedAt, ...body }, header }) {
    const confirmationAgeMs = Math.max(0, Date.now() - Date.parse(confirmedAt));
    return client.POST('/subscribers/{id}/texts', {
      params: { path: { id: recordId }, header: { ...header, 'action-age-ms': confirmationAgeMs } },
      body,
    });
  },
  async storeResponse(sql, message) {
    const subscriber = await findRecord(sql, 'subscriber', message.subscriberId);
    if (!subscriber) return;
    const texts = subscriber.texts.some(({ id }) => id === message.id)
      ? subscriber.texts.map((stored) => (stored.id === message.id ? message : stored))
      : [message, ...subscriber.texts];
    await saveRecords(sql, 'subscriber', [{ ...subscriber, texts }]);
  },
  isApplied: (subscriber, { id }) => subscriber.texts.some((message) => message.id === id),
  applyOptimistically(subscriber, { id, body, channel, confirmedAt }, { user }) {
    const message: TextMessage = {
      id,
      subscriberId: subscriber.id,
      senderId: user.id,
      senderName: user.name,
      body,
      channel,
      status: channel === 'device' ? 'sent' : 'queued',
      failureReason: null,
      createdAt: confirmedAt,
    };
    return { ...subscriber, texts: [message, ...subscriber.texts] };
  },
  describeInput: ({ body, channel }) => ({
    title: i18n.t(`texts.processTitle.${channel}`),
    inputLines: [body],
  }),
  async restoreDraft(sql, recordId, { body }) {
    const key = { recordId, formName: 'text' } as const;
    const draft = await findDraft(sql, key);
    await saveDraft(sql, key, { body: joinNoteBodies(body, draft?.body) });
  },
};

export const textDefinitions = { text };
