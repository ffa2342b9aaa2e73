import { randomUUID } from 'node:crypto';
import type { Schemas } from '@/types/api';
import type { TextMessage } from '@/types/texts';
import { findTextRefusal } from '@/utils/texts/findTextRefusal';
import { Collection } from '../Collection';
import { buildPage } from '../http/pagination';
import { ProblemError } from '../http/problems';
import { defineUserRoute, type Route } from '../http/routes';
import type { SeedScope, TenantScope, WriteScope } from '../scopes';
import { readSeedRecords } from '../seedFiles';
import { users } from './accounts';
import { defineWriteRoute } from './idempotencyKeys';
import { getSubscriberId, subscribers } from './subscribers';

type SeedText = Omit<TextMessage, 'id' | 'subscriberId' | 'senderId' | 'senderName'> & {
  accountNo: string;
  senderEmail: string;
};

const RECENT_TEXT_COUNT = 20;
const TEXT_VALIDITY_MS = 15 * 60_000;
const DELIVERY_DELAY_MS = 2_000;

const texts = new Collection<TextMessage>('Text');

function listTexts(scope: TenantScope, subscriberId: string): TextMessage[] {
  return texts
    .listRows(scope)
    .filter((text) => text.subscriberId === subscriberId)
    .reverse();
}

export function listRecentTexts(scope: TenantScope, subscriberId: string): TextMessage[] {
  return listTexts(scope, subscriberId).slice(0, RECENT_TEXT_COUNT);
}

function findServiceRefusal({
  tenant,
  actionTime,
}: WriteScope): 'messaging_disabled' | 'text_expired' | undefined {
  if (!tenant.messagingEnabled) return 'messaging_disabled';
  return Date.now() - Date.parse(actionTime) > TEXT_VALIDITY_MS ? 'text_expired' : undefined;
}

function addText(scope: WriteScope, subscriberId: string, input: Schemas['TextInput']): void {
  const isServiceText = input.channel === 'service';
  const refusal =
    findTextRefusal(subscribers.getRow(scope, subscriberId)) ?? (isServiceText && findServiceRefusal(scope));
  if (refusal)
    throw new ProblemError(422, refusal, `Text ${input.id} to subscriber ${subscriberId} is refused.`);

  texts.insertRow(scope, {
    ...input,
    subscriberId,
    senderId: scope.user.id,
    senderName: scope.user.name,
    status: isServiceText ? 'queued' : 'sent',
    failureReason: null,
    createdAt: scope.actionTime,
  });
  if (isServiceText)
    setTimeout(() => texts.updateRow(scope, input.id, { status: 'sent' }), DELIVERY_DELAY_MS).unref();
}

export function seedTexts(scope: SeedScope): void {
  for (const { accountNo, senderEmail, ...values } of readSeedRecords<SeedText>(scope, 'texts')) {
    const sender = users.getRowBy(scope, 'email', senderEmail);
    texts.insertRow(scope, {
      ...values,
      id: randomUUID(),
      subscriberId: getSubscriberId(scope, accountNo),
      senderId: sender.id,
      senderName: sender.name,
    });
  }
}

export const textRoutes: Route[] = [
  defineUserRoute('listTexts', (scope, { params, query }) =>
    buildPage(listTexts(scope, subscribers.getRow(scope, params.id).id), query),
  ),
  defineWriteRoute('createText', {
    write(scope, { params, body }) {
      addText(scope, params.id, body);
      return body.id;
    },
    loadRecord: (scope, id) => texts.getRow(scope, id),
  }),
];
