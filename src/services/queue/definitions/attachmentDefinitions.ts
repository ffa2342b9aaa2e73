import { insertAttachments } from '@/database/attachmentQueries';
import { i18n } from '@/locales/i18n';
import type { ProcessDefinition } from '@/services/queue/ProcessDefinition';
import type { Attachment, AttachmentFile, AttachmentParent } from '@/types/attachments';

/** The process only announces the file. `UploadWorker` sends the bytes of the row that its response stores. */
function defineAttachmentProcess<Type extends AttachmentParent['type']>(
  parentType: Type,
  prerequisiteKinds?: string[],
): ProcessDefinition<AttachmentFile, Type, Attachment> {
  return {
    recordType: parentType,
    payloadVersion: 1,
    prerequisiteKinds,
    staysPendingOffline: true,
    isAcceptedWhileBlocked: true,
    keepsProjection: true,
    sendRequest: (client, { recordId, payload, header }) =>
      client.POST('/attachments', {
        params: { header },
        body: { ...payload, parentType, parentId: recordId },
      }),
    storeResponse: (sql, attachment) => insertAttachments(sql, [attachment], 'pending'),
    isApplied: () => false,
    applyOptimistically: (record) => record,
    describeInput: ({ kind }) => ({
      title: i18n.t(`attachments.title.${parentType}.${kind}`),
      inputLines: [],
    }),
  };
}

export const attachmentDefinitions = {
  task_attachment: defineAttachmentProcess('task'),
  ticket_attachment: defineAttachmentProcess('ticket', ['ticket_create']),
};
