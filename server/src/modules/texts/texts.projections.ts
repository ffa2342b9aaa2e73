import { buildJsonObject, selectParent } from '../../database/json-values.js';
import { textMessages, users } from '../../database/schema/index.js';

export const TEXT_JSON = buildJsonObject({
  id: textMessages.id,
  sequenceNumber: textMessages.sequenceNumber,
  subscriberId: textMessages.subscriberId,
  senderId: textMessages.senderId,
  senderName: selectParent(users.name, users, textMessages.senderId),
  body: textMessages.body,
  channel: textMessages.channel,
  status: textMessages.status,
  failureReason: textMessages.failureReason,
  createdAt: textMessages.createdAt,
});
