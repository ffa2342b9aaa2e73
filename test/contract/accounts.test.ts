import { buildProblemResponse, ContractClient, sendLogin, signIn } from './support/ContractClient';
import { SEED_EMAILS } from './support/seed';
import { SERVERS } from './support/servers';

describe.each(SERVERS)('accounts on the $name server', ({ seedServer }) => {
  let server;
  beforeEach(async () => {
    server = await seedServer();
  });

  it('answers /health without a session', async () => {
    const response = await new ContractClient(server).sendRead('/health');

    expect(response).toEqual({ status: 200, body: { service: 'demarc', status: 'ok' } });
  });

  it('gives a 12-hour session for an email in any letter case', async () => {
    const response = await sendLogin(server, SEED_EMAILS.technician.toUpperCase());

    expect(response).toMatchObject({
      status: 200,
      body: { expiresInSeconds: 43_200, user: { name: 'Sam Whitaker', role: 'technician' } },
    });
  });

  it('rejects a wrong password', async () => {
    const response = await sendLogin(server, SEED_EMAILS.technician, 'incorrect');

    expect(response).toMatchObject(buildProblemResponse(401, 'invalid_credentials'));
  });

  it('rejects a token after logout', async () => {
    const client = await signIn(server);

    await client.sendRequest('POST', '/auth/logout');

    expect(await client.sendRead('/me')).toMatchObject(buildProblemResponse(401, 'unauthenticated'));
  });
});
