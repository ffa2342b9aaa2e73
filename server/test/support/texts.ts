import { randomUUID } from 'node:crypto';
import { onTestFinished, vi } from 'vitest';
import { textMessages } from '../../src/database/schema/index.js';
import { createSubscriber, insertRow } from './factories.js';
import { context } from './test-server.js';

export function buildText(values = {}) {
  return { id: randomUUID(), body: 'On my way.', channel: 'service', ...values };
}

/** Inserts a service text from `sender`, by default queued for a new subscriber. No job is enqueued. */
export async function insertText(sender, values = {}) {
  return insertRow(textMessages, {
    ...buildText(),
    tenantId: sender.tenantId,
    senderId: sender.id,
    subscriberId: values.subscriberId ?? (await createSubscriber({ id: sender.tenantId })).id,
    recipientNumber: '+12025550143',
    status: 'queued',
    createdAt: new Date().toISOString(),
    ...values,
  });
}

/** Gives the server a gateway that answers with `outcome`, until the test ends. */
export function installGateway(outcome = 'accepted') {
  const submitSms = vi.fn().mockResolvedValue({ outcome });
  context.smsGateway = { submitSms };
  onTestFinished(() => void (context.smsGateway = undefined));
  return submitSms;
}
