import { getTableColumns, sql } from 'drizzle-orm';
import { buildProjection, selectParent } from '../../database/projections.js';
import { attachments, users } from '../../database/schema/index.js';
import type { Attachment } from './attachments.schemas.js';

export const ATTACHMENT_PROJECTION = buildProjection({
  ...getTableColumns(attachments),
  parentType: sql<
    Attachment['parentType']
  >`case when ${attachments.taskId} is null then 'ticket' else 'task' end`,
  parentId: sql<string>`coalesce(${attachments.taskId}, ${attachments.ticketId})`,
  uploaderName: selectParent(users.name, users, attachments.uploaderId),
});
