import { buildProjection, selectParent } from '../../database/projections.js';
import { textMessages, users } from '../../database/schema/index.js';

export const TEXT_PROJECTION = buildProjection({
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
