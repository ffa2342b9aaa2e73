import { i18n } from '@/locales/i18n';
import type { Profile } from '@/types/api';

const FIELD_REPLY_NAMES = ['onMyWay', 'runningLate', 'arrived'] as const;
const OFFICE_REPLY_NAMES = ['outage', 'restored', 'missedCall'] as const;

/** Matches punctuation or a digit, a possessive, a leading title or article, and a trailing legal form. */
const NON_PERSONAL_NAME_PATTERN =
  /[.,&/\d]|['’]s\s|^(mr|mrs|ms|mx|miss|dr|prof|rev|the)\s|\s(co|company|corp|inc|llc|ltd)$/i;

interface QuickReply {
  label: string;
  body: string;
}

/** Returns undefined unless `accountName` has the form "Given Family", since it may be a company's. */
function findGivenName(accountName: string): string | undefined {
  const [givenName = '', ...otherWords] = accountName.trim().split(/\s+/);
  const isUpperCase = givenName === givenName.toUpperCase();
  return otherWords.length === 1 && !isUpperCase && !NON_PERSONAL_NAME_PATTERN.test(accountName)
    ? givenName
    : undefined;
}

export function listQuickReplies({ user, tenant }: Profile, accountName: string): QuickReply[] {
  const [senderName] = user.name.split(' ');
  const givenName = findGivenName(accountName);
  const greeting = givenName
    ? i18n.t('texts.quickReply.namedGreeting', { givenName })
    : i18n.t('texts.quickReply.greeting');
  // Office staff and administrators can have tasks too.
  const names =
    user.role === 'technician' ? FIELD_REPLY_NAMES : [...OFFICE_REPLY_NAMES, ...FIELD_REPLY_NAMES];
  return names.map((name) => ({
    label: i18n.t(`texts.quickReply.${name}.label`),
    body: i18n.t(`texts.quickReply.${name}.body`, { greeting, senderName, tenantName: tenant.name }),
  }));
}

/** Replaces an untouched quick reply with `insertedBody`, and appends it to anything that the user typed. */
export function insertBody(currentBody: string, insertedBody: string, quickReplies: QuickReply[]): string {
  const typedBody = currentBody.trim();
  if (typedBody === '' || quickReplies.some(({ body }) => body === typedBody)) return insertedBody;
  return typedBody.includes(insertedBody) ? currentBody : `${typedBody} ${insertedBody}`;
}
