import { randomUUID } from 'node:crypto';
import { buildProblemResponse, signIn } from './support/ContractClient';
import { SEED_EMAILS, SEED_TASKS } from './support/seed';
import { SERVERS } from './support/servers';

const buildText = (values = {}) => ({ id: randomUUID(), body: 'On my way.', channel: 'service', ...values });

describe.each(SERVERS)('texts on the $name server', ({ seedServer }) => {
  let client;
  let path;
  beforeEach(async () => {
    client = await signIn(await seedServer());
    path = `/subscribers/${(await client.getTask(SEED_TASKS.completedInstall)).subscriberId}/texts`;
  });

  it('accepts a service text of 480 emoji, and lists it before the earlier texts', async () => {
    const text = buildText({ body: '😀'.repeat(480) });

    const response = await client.sendWrite(path, text);

    // The response holds the current record, which the job may already have sent.
    expect(response).toMatchObject({
      status: 201,
      body: { status: expect.stringMatching(/^(queued|sent)$/), senderName: 'Sam Whitaker' },
    });
    expect((await client.sendRead(path)).body.items).toMatchObject([
      text,
      { status: 'sent', failureReason: null },
      { status: 'failed', failureReason: 'undelivered' },
    ]);
  });

  it.each([
    ['service', buildProblemResponse(422, 'text_expired')],
    ['device', { status: 201, body: { status: 'sent' } }],
  ])('answers a %s text that is 16 minutes old with %j', async (channel, expected) => {
    const headers = { 'Action-Age-Ms': String(16 * 60_000) };

    expect(await client.sendWrite(path, buildText({ channel }), { headers })).toMatchObject(expected);
  });

  it('refuses a service text from a tenant with no messaging service', async () => {
    const otherClient = await signIn(client.server, SEED_EMAILS.otherTenantTechnician);
    const { subscriberId } = await otherClient.getTask('T-881');

    const response = await otherClient.sendWrite(`/subscribers/${subscriberId}/texts`, buildText());

    expect(response).toMatchObject(buildProblemResponse(422, 'messaging_disabled'));
  });
});
