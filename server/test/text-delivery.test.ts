import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { changes } from '../src/database/schema/index.js';
import { failOverdueText, submitText } from '../src/modules/texts/text-delivery.service.js';
import { findText } from '../src/modules/texts/texts.repository.js';
import { createSubscriber, createTenant, createUser } from './support/factories.js';
import { anonymousClient, context, createClient, database } from './support/test-server.js';
import { buildText, insertText, installGateway } from './support/texts.js';
import { waitUntil } from './support/waiting.js';

const REPORT_STATUS = { delivered: 1, undelivered: 2, buffered: 4, accepted: 8, rejected: 16 };
const TWO_SEGMENT_BODY = 'a'.repeat(161);

const tenant = await createTenant({ messagingEnabled: true, messagingSenderNumber: '+12025550100' });
const technician = await createUser(tenant);

const runAttempt = (text, isLast = false) => submitText(text, context, { isLast });

async function getStatus({ id }) {
  const { status, failureReason } = await findText(database, tenant.id, id);
  return failureReason ? `${status}: ${failureReason}` : status;
}

async function createSubmittedText(values = {}) {
  const submitSms = installGateway();
  const text = await insertText(technician, values);
  await runAttempt(text);
  const [{ reportToken: token }] = submitSms.mock.lastCall;
  const sendReport = (statusName, segment = 0) =>
    anonymousClient
      .get('/text-reports')
      .query({ token, segment, status: REPORT_STATUS[statusName] })
      .expect(200);
  return { text, sendReport };
}

describe('submission', () => {
  it('stores one row and submits one SMS when a request is repeated after a lost response', async () => {
    const submitSms = installGateway();
    const client = await createClient(technician);
    const path = `/subscribers/${(await createSubscriber(tenant)).id}/texts`;
    const [text, key] = [buildText(), randomUUID()];
    await client.post(path, text, key);
    await waitUntil(() => expect(submitSms).toHaveBeenCalled());

    await client.post(path, text, key).expect(201);
    await runAttempt({ tenantId: tenant.id, id: text.id });

    expect((await client.get(path)).body.items).toHaveLength(1);
    expect(submitSms.mock.calls).toMatchObject([
      [{ senderNumber: '+12025550100', recipientNumber: '+12025550143', segments: [text.body] }],
    ]);
  });

  it.each([
    ['accepted', 'queued'],
    ['rejected', 'failed: rejected'],
    ['ambiguous', 'failed: unconfirmed'],
  ])('does not repeat a submission that was %s, and leaves the text %s', async (outcome, expected) => {
    const submitSms = installGateway(outcome);
    const text = await insertText(technician);

    await runAttempt(text);
    await runAttempt(text);

    expect(submitSms).toHaveBeenCalledOnce();
    expect(await getStatus(text)).toBe(expected);
  });

  it('does not repeat a submission that a crash interrupted', async () => {
    const submitSms = installGateway().mockRejectedValue(new Error('Crash'));
    const text = await insertText(technician);
    await expect(runAttempt(text)).rejects.toThrow('Crash');

    await runAttempt(text);

    expect(submitSms).toHaveBeenCalledOnce();
  });

  it('submits once when attempts overlap', async () => {
    const submitSms = installGateway();
    const text = await insertText(technician);

    await Promise.all([runAttempt(text), runAttempt(text), runAttempt(text)]);

    expect(submitSms).toHaveBeenCalledOnce();
  });

  it('retries while the gateway is unavailable, and fails the text on the last attempt', async () => {
    const submitSms = installGateway('unavailable');
    const text = await insertText(technician);

    await expect(runAttempt(text)).rejects.toThrow('unavailable');
    await runAttempt(text, true);

    expect(submitSms).toHaveBeenCalledTimes(2);
    expect(await getStatus(text)).toBe('failed: gateway_unavailable');
  });

  it('does not submit a text that expired while it waited', async () => {
    const submitSms = installGateway();
    const text = await insertText(technician, {
      createdAt: new Date(Date.now() - 16 * 60_000).toISOString(),
    });

    await runAttempt(text);

    expect(submitSms).not.toHaveBeenCalled();
    expect(await getStatus(text)).toBe('failed: expired');
  });

  it('does not submit a text whose subscriber was cancelled while it waited', async () => {
    const submitSms = installGateway();
    const subscriber = await createSubscriber(tenant, { status: 'cancelled' });
    const text = await insertText(technician, { subscriberId: subscriber.id });

    await runAttempt(text);

    expect(submitSms).not.toHaveBeenCalled();
    expect(await getStatus(text)).toBe('failed: subscriber_cancelled');
  });
});

describe('delivery reports', () => {
  it.each([
    [['accepted'], 'sent'],
    [['delivered'], 'sent'],
    [['buffered'], 'queued'],
    [['rejected'], 'failed: rejected'],
    [['accepted', 'undelivered'], 'failed: undelivered'],
    [['undelivered', 'accepted'], 'failed: undelivered'],
  ])('%j leave the text %s', async (statusNames, expected) => {
    const { text, sendReport } = await createSubmittedText();

    for (const statusName of statusNames) await sendReport(statusName);

    expect(await getStatus(text)).toBe(expected);
  });

  it.each([
    [[0, 0], 'queued'],
    [[1, 0], 'sent'],
  ])('for segments %j of two leave the text %s', async (segmentIndexes, expected) => {
    const { text, sendReport } = await createSubmittedText({ body: TWO_SEGMENT_BODY });

    await Promise.all(segmentIndexes.map((segmentIndex) => sendReport('accepted', segmentIndex)));

    expect(await getStatus(text)).toBe(expected);
  });

  it('add one entry to the change feed for each change of status', async () => {
    const { text, sendReport } = await createSubmittedText();

    for (const statusName of ['accepted', 'accepted', 'undelivered', 'undelivered'])
      await sendReport(statusName);

    expect(await database.select().from(changes).where(eq(changes.recordId, text.id))).toMatchObject([
      { type: 'text_status_changed' },
      { type: 'text_status_changed' },
    ]);
  });

  it('are refused with an unknown token', async () => {
    const response = await anonymousClient.get('/text-reports?token=unknown&segment=0&status=8');

    expect(response.status).toBe(401);
  });

  it('correct an unconfirmed text when they arrive late', async () => {
    const { text, sendReport } = await createSubmittedText();
    await failOverdueText(text, context);

    await sendReport('accepted');

    expect(await getStatus(text)).toBe('sent');
  });
});

describe('an overdue text', () => {
  it('fails as unconfirmed if it was submitted', async () => {
    const { text } = await createSubmittedText();

    await failOverdueText(text, context);

    expect(await getStatus(text)).toBe('failed: unconfirmed');
  });

  it.each([
    ['queued', 'failed: expired'],
    ['sent', 'sent'],
  ])('that is %s and unclaimed becomes %s', async (status, expected) => {
    const text = await insertText(technician, { status });

    await failOverdueText(text, context);

    expect(await getStatus(text)).toBe(expected);
  });
});
