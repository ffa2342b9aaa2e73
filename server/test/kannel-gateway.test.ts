import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, it, onTestFinished } from 'vitest';
import { createSmsGateway } from '../src/integrations/sms/sms-gateway.js';

const SMS = {
  encoding: 'gsm7',
  segments: ['first', 'second'],
  senderNumber: null,
  recipientNumber: '+12025550143',
  expiresAt: new Date(),
  reportToken: 'token',
};

/** Starts an HTTP server that gives `answers` in order: each a status, or 'reset' for a broken connection. */
async function startGateway(answers) {
  const remainingAnswers = [...answers];
  const server = createServer((request, response) => {
    const answer = remainingAnswers.shift();
    if (answer === 'reset') request.socket.destroy();
    else response.writeHead(answer).end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return createSmsGateway({
    SMS_GATEWAY_URL: `http://127.0.0.1:${server.address().port}`,
    SMS_GATEWAY_USERNAME: 'demarc',
    SMS_GATEWAY_PASSWORD: 'password',
    SMS_REPORT_URL: 'http://127.0.0.1/text-reports',
  });
}

it.each([
  [[202, 202], 'accepted'],
  [[403], 'rejected'],
  [[503], 'unavailable'],
  [[500], 'ambiguous'],
  [['reset'], 'ambiguous'],
  [[202, 503], 'ambiguous'],
])('classifies the answers %j to two segments as %s', async (answers, expected) => {
  const gateway = await startGateway(answers);

  expect((await gateway.submitSms(SMS)).outcome).toBe(expected);
});

it('names the missing settings of a partly configured gateway', () => {
  expect(() => createSmsGateway({ SMS_GATEWAY_URL: 'http://127.0.0.1:13013' })).toThrow('SMS_REPORT_URL');
});
