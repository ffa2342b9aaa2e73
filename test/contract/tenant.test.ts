import { buildProblemResponse, ContractClient, signIn } from './support/ContractClient';
import { SEED_EMAILS } from './support/seed';
import { SERVERS } from './support/servers';

describe.each(SERVERS)('the tenant on the $name server', ({ seedServer }) => {
  let server;
  beforeEach(async () => {
    server = await seedServer();
  });

  it('gives an administrator its settings, groups and users', async () => {
    const client = await signIn(server, 'alex@cedarvalley.example');

    const { body } = await client.sendRead('/tenant');

    expect(body.settings).toMatchObject({ messagingEnabled: true, singleSignOnEnabled: false });
    expect(body.groups).toEqual(['Downtown', 'Harbor', 'North ring', 'Rural east']);
    expect(body.users[0]).toMatchObject({ name: 'Alex Brennan', role: 'admin', isActive: true });
  });

  it('is refused to office staff', async () => {
    const client = await signIn(server, SEED_EMAILS.office);

    expect(await client.sendRead('/tenant')).toMatchObject(buildProblemResponse(403, 'forbidden'));
  });

  it('refuses single sign-on where it is not configured', async () => {
    const body = {
      email: SEED_EMAILS.technician,
      codeChallenge: 'a'.repeat(43),
      returnUrl: 'demarc://sign-on',
    };

    const response = await new ContractClient(server).sendRequest('POST', '/auth/sso/start', body);

    expect(response).toMatchObject(buildProblemResponse(404, 'sso_not_configured'));
  });
});
