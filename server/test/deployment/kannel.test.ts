import { expect, it, onTestFinished, vi } from 'vitest';
import { createSmsGateway } from '../../src/integrations/sms/sms-gateway.js';
import { submitText } from '../../src/modules/texts/text-delivery.service.js';
import { findText } from '../../src/modules/texts/texts.repository.js';
import { createSubscriber, createTenant, createUser } from '../support/factories.js';
import { context, createClient, database, serverUrl } from '../support/test-server.js';
import { buildText, insertText } from '../support/texts.js';
import { prepareKannel } from './kannel/processes.js';
import { startSmsc } from './kannel/smsc.js';

const RETRY_OPTIONS = { timeout: 90_000 };

const tenant = await createTenant({ messagingEnabled: true, messagingSenderNumber: '+12025550199' });
const technician = await createUser(tenant);
const client = await createClient(technician);

/** Points the server at a Kannel that is configured and not yet started. */
async function configureGateway(password = 'replace-gateway-password') {
  const kannel = await prepareKannel();
  context.smsGateway = createSmsGateway({
    SMS_GATEWAY_URL: kannel.sendsmsUrl,
    SMS_GATEWAY_USERNAME: 'demarc',
    SMS_GATEWAY_PASSWORD: password,
    SMS_REPORT_URL: `${serverUrl}/text-reports`,
  });
  return kannel;
}

async function startCarrier(kannel, getResult) {
  const smsc = await startSmsc(kannel.smscPort, getResult);
  onTestFinished(smsc.stop);
  return smsc.submissions;
}

async function startGateway(getResult) {
  const kannel = await configureGateway();
  const submissions = await startCarrier(kannel, getResult);
  await kannel.start();
  return { kannel, submissions };
}

async function postText(body = 'On my way.') {
  const subscriber = await createSubscriber(tenant);
  return (await client.post(`/subscribers/${subscriber.id}/texts`, buildText({ body })).expect(201)).body;
}

const readText = ({ id }) => findText(database, tenant.id, id);
const expectText = (text) => expect.poll(() => readText(text), RETRY_OPTIONS);

/** Joins the segments as a phone does, decoding each by itself. The last header byte is the position. */
function joinSegments(submissions) {
  return submissions
    .toSorted((left, right) => left.header.at(-1) - right.header.at(-1))
    .map(({ text }) => text.toWellFormed())
    .join('');
}

it.each([
  ['480 characters with emoji', `Zoë’s ${'😀a😀😀'.repeat(118)}📡!`, 13],
  ['480 characters of the GSM alphabet', '€{ñ@Δ&%d+ é\n£Ç§ß'.repeat(30), 4],
  ['160 letters', 'a'.repeat(160), 1],
  ['70 characters with a typographic apostrophe', `’${'a'.repeat(69)}`, 1],
])('delivers %s intact', async (_description, body, segmentCount) => {
  const { submissions } = await startGateway();

  const text = await postText(body);

  await expectText(text).toMatchObject({ status: 'sent' });
  expect(joinSegments(submissions)).toBe(body);
  expect(submissions).toMatchObject(Array(segmentCount).fill({ from: '12025550199', to: '12025550143' }));
});

it.each([
  ['REFUSED', 'rejected'],
  ['UNDELIV', 'undelivered'],
])('fails a text whose second segment the carrier reports as %s', async (result, failureReason) => {
  await startGateway(({ header }) => (header.at(-1) === 2 ? result : 'DELIVRD'));

  const text = await postText('a'.repeat(200));

  await expectText(text).toMatchObject({ status: 'failed', failureReason });
});

it('fails a text when Kannel refuses the password', async () => {
  await (await configureGateway('wrong-password')).start();

  const text = await postText();

  await expectText(text).toMatchObject({ status: 'failed', failureReason: 'rejected' });
});

it('sends a text once when Kannel returns from an outage', async () => {
  const kannel = await configureGateway();
  const submissions = await startCarrier(kannel);
  const submitSms = vi.spyOn(context.smsGateway, 'submitSms');
  const text = await postText();
  await vi.waitFor(() => expect(submitSms).toHaveResolved(), RETRY_OPTIONS);

  await kannel.start();

  await expectText(text).toMatchObject({ status: 'sent' });
  expect(submissions).toHaveLength(1);
});

it('fails a text when Kannel is still down at the last attempt', async () => {
  await configureGateway();
  const text = await insertText(technician);

  await submitText(text, context, { isLast: true });

  expect(await readText(text)).toMatchObject({ status: 'failed', failureReason: 'gateway_unavailable' });
});

it('keeps a text queued while the carrier link is down, and sends it once afterwards', async () => {
  const kannel = await configureGateway();
  await kannel.start();
  const text = await insertText(technician);
  await submitText(text, context, { isLast: true });
  const statusDuringOutage = (await readText(text)).status;

  const submissions = await startCarrier(kannel);

  await expectText(text).toMatchObject({ status: 'sent' });
  expect(statusDuringOutage).toBe('queued');
  expect(submissions).toHaveLength(1);
});

it('does not send a text that expired while the carrier link was down', async () => {
  const kannel = await configureGateway();
  await kannel.start();
  const text = await insertText(technician, { createdAt: new Date(Date.now() - 14 * 60_000).toISOString() });
  await submitText(text, context, { isLast: true });
  // One minute is the shortest validity that Kannel takes.
  await new Promise((resolve) => setTimeout(resolve, 62_000));

  const submissions = await startCarrier(kannel);

  await expectText(text).toMatchObject({ status: 'failed' });
  expect(submissions).toEqual([]);
});

it("keeps the report token, the number and the text out of Kannel's logs", async () => {
  const { kannel } = await startGateway();

  await expectText(await postText('Gate code 4412')).toMatchObject({ status: 'sent' });

  expect(await kannel.readLogs()).not.toMatch(/token=|2025550143|Gate code/);
});
