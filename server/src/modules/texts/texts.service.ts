import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import { buildPage, decodeCursor, type Page } from '../../http/pagination.js';
import { NotFoundError, ProblemError } from '../../http/problems.js';
import type { UserScope } from '../../http/route.js';
import type { WriteScope } from '../../http/write-route.js';
import { recordChange } from '../changes/changes.repository.js';
import { getExpiryTime, TEXT_VALIDITY_MINUTES } from './text-delivery.service.js';
import { enqueueTextJobs } from './texts.jobs.js';
import { findRecipient, findText, insertText, listTexts, type Recipient } from './texts.repository.js';
import type { TextInput, TextMessage } from './texts.schemas.js';

async function getRecipient({ database, actor }: UserScope, subscriberId: string): Promise<Recipient> {
  const recipient = await findRecipient(database, actor.tenant.id, subscriberId);
  if (!recipient) throw new NotFoundError('Subscriber', subscriberId);
  return recipient;
}

function assertTextableRecipient({ id, phone, status }: Recipient): void {
  if (status === 'cancelled') {
    throw new ProblemError('subscriber_cancelled', `Subscriber ${id} has status "cancelled".`);
  }
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber?.isValid() || phoneNumber.number !== phone) {
    throw new ProblemError('phone_number_invalid', `The phone of subscriber ${id} is not one valid number.`);
  }
}

function assertSendableServiceText({ actor, actionTime }: WriteScope): void {
  if (!actor.tenant.messagingEnabled) {
    throw new ProblemError(
      'messaging_disabled',
      'Channel "service" requires a tenant with messagingEnabled.',
    );
  }
  if (getExpiryTime(actionTime) < new Date()) {
    throw new ProblemError(
      'text_expired',
      `The text was confirmed at ${actionTime}; the limit is ${TEXT_VALIDITY_MINUTES} minutes.`,
    );
  }
}

/** Queues a service text for the gateway, or logs a text that the user's phone has sent. */
export async function addText(scope: WriteScope, subscriberId: string, input: TextInput): Promise<void> {
  const { database, actor, actionTime } = scope;
  const isServiceText = input.channel === 'service';
  const recipient = await getRecipient(scope, subscriberId);
  assertTextableRecipient(recipient);
  if (isServiceText) assertSendableServiceText(scope);

  const key = { tenantId: actor.tenant.id, id: input.id };
  const isInserted = await insertText(database, {
    ...input,
    ...key,
    subscriberId,
    senderId: actor.user.id,
    recipientNumber: recipient.phone,
    status: isServiceText ? 'queued' : 'sent',
    createdAt: actionTime,
  });
  if (!isInserted) throw new ProblemError('duplicate_record', `Text ${input.id} already exists.`);
  await recordChange(scope, { type: 'text_created', recordId: input.id });
  if (isServiceText) await enqueueTextJobs(database, key, getExpiryTime(actionTime));
}

export async function getText({ database, actor }: UserScope, id: string): Promise<TextMessage> {
  const text = await findText(database, actor.tenant.id, id);
  if (!text) throw new NotFoundError('Text', id);
  return text;
}

export async function getTextPage(
  scope: UserScope,
  subscriberId: string,
  { limit, cursor }: { limit: number; cursor?: string },
): Promise<Page<TextMessage>> {
  const beforeSequenceNumber = decodeCursor(z.int(), cursor);
  await getRecipient(scope, subscriberId);
  const rows = await listTexts(scope.database, scope.actor.tenant.id, subscriberId, {
    beforeSequenceNumber,
    limit: limit + 1,
  });
  return buildPage(rows, limit, (text) => text.sequenceNumber);
}
