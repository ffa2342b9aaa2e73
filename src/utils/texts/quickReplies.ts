import { i18n } from '@/locales/i18n';
import type { Profile } from '@/types/api';

const QUICK_REPLY_NAMES = ['onMyWay', 'runningLate', 'arrived'] as const;

export interface QuickReply {
  label: string;
  body: string;
}

/** Greets nobody by name: the first word of an account's name may be a title or part of a company name. */
export function listQuickReplies({ user, tenant }: Profile): QuickReply[] {
  const [senderName] = user.name.split(' ');
  return QUICK_REPLY_NAMES.map((name) => ({
    label: i18n.t(`texts.quickReply.${name}.label`),
    body: i18n.t(`texts.quickReply.${name}.body`, { senderName, tenantName: tenant.name }),
  }));
}

/** Replaces an untouched quick reply with `insertedBody`, and appends it to anything that the user typed. */
export function insertBody(currentBody: string, insertedBody: string, quickReplies: QuickReply[]): string {
  const typedBody = currentBody.trim();
  if (typedBody === '' || quickReplies.some(({ body }) => body === typedBody)) return insertedBody;
  return typedBody.includes(insertedBody) ? currentBody : `${typedBody} ${insertedBody}`;
}
