import { expect, it, onTestFinished } from 'vitest';
import { runAdmin } from './support/admin-cli.js';
import { createTemporaryDatabase } from './support/databases.js';
import { createTenant, createUser } from './support/factories.js';
import { writeTemporaryFile } from './support/imports.js';
import { anonymousClient, context, createClient } from './support/test-server.js';

const tenant = await createTenant();

function logIn(email, password) {
  return anonymousClient.post('/auth/login').send({ email, password });
}

it('creates a tenant and prints it as JSON', async () => {
  const { stdout } = await runAdmin(
    'create-tenant --name Fjord --timezone Europe/Oslo --currency nok --phone-region no --messaging --json',
  );

  expect(JSON.parse(stdout)).toMatchObject({
    id: expect.any(String),
    currency: 'NOK',
    phoneRegion: 'NO',
    messagingEnabled: true,
    technicianFinancialAccessEnabled: false,
  });
});

it('changes only the given setting of a tenant that it finds by name', async () => {
  const storedTenant = await createTenant({ name: 'Prairie', messagingEnabled: true, currency: 'CAD' });

  const { stdout } = await runAdmin('update-tenant --tenant prairie --messaging off --json');

  expect(JSON.parse(stdout)).toEqual({ ...storedTenant, messagingEnabled: false });
});

it('refuses to create a second tenant of the same name', async () => {
  const { id } = await createTenant({ name: 'Summit' });

  const result = await runAdmin('create-tenant --name summit --timezone UTC');

  expect(result).toMatchObject({ exitCode: 1, stderr: `Tenant "Summit" already exists, with id ${id}.\n` });
});

it("refuses to give a tenant another tenant's name", async () => {
  await createTenant({ name: 'Lakeside' });

  const result = await runAdmin(`update-tenant --tenant ${tenant.id} --name Lakeside`);

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('already exists') });
});

it('changes a setting of a tenant that shares its name with another', async () => {
  const { id } = await createTenant({ name: tenant.name, messagingSenderNumber: '+12025550199' });

  const { stdout } = await runAdmin(`update-tenant --tenant ${id} --messaging-sender-number= --json`);

  expect(JSON.parse(stdout).messagingSenderNumber).toBeNull();
});

it('creates a user who can sign in with the password from standard input', async () => {
  await runAdmin(
    `create-user --tenant ${tenant.id} --email Noor@Example.com --name Noor --role office --groups Harbor`,
    { input: 'correct horse\n' },
  );

  const response = await logIn('noor@example.com', 'correct horse');

  expect(response.body.user).toMatchObject({ role: 'office', groupIds: [expect.any(String)] });
});

it('refuses an email that a user of another tenant has', async () => {
  const { email } = await createUser(await createTenant());

  const result = await runAdmin(
    `create-user --tenant ${tenant.id} --email ${email} --name Sam --role admin`,
    { input: 'correct horse' },
  );

  expect(result).toMatchObject({ exitCode: 1, stderr: `A user with email "${email}" already exists.\n` });
});

it("ends a user's sessions on a password reset", async () => {
  const user = await createUser(tenant);
  const client = await createClient(user);

  await runAdmin(`update-user --tenant ${tenant.id} --email ${user.email} --reset-password`, {
    input: 'new password',
  });

  expect((await client.get('/me')).status).toBe(401);
  expect((await logIn(user.email, 'new password')).status).toBe(200);
});

it('lists a deactivated user as inactive', async () => {
  const user = await createUser(await createTenant());
  await runAdmin(`update-user --tenant ${user.tenantId} --email ${user.email} --active off`);

  const { stdout } = await runAdmin(`list-users --tenant ${user.tenantId} --json`);

  expect(JSON.parse(stdout)).toEqual([
    {
      id: user.id,
      tenantId: user.tenantId,
      email: user.email,
      name: user.name,
      role: user.role,
      isActive: false,
      groups: [],
    },
  ]);
});

it("imports the sample files by paths relative to the caller's directory", async () => {
  await createUser(tenant, { email: 'sam@example.com' });

  const outputs = [];
  for (const resource of ['subscribers', 'devices', 'orders', 'tasks']) {
    outputs.push((await runAdmin(`import ${resource} ${resource}.csv --tenant ${tenant.id}`)).stdout);
  }

  expect(outputs).toEqual([
    'Imported subscribers: 5 created, 0 updated, 0 unchanged, 0 skipped.\n',
    'Imported devices: 6 created, 0 updated, 0 unchanged, 0 skipped.\n',
    'Imported orders: 3 created, 0 updated, 0 unchanged, 0 skipped.\n',
    'Imported tasks: 5 created, 0 updated, 0 unchanged, 0 skipped.\n',
  ]);
});

it('prints the row, column and cause of a refused file', async () => {
  const path = await writeTemporaryFile('serial,model,kind\n3.72099E+11,HG8245H,ONT');

  const result = await runAdmin(`import devices ${path} --tenant ${tenant.id} --json`);

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Row 2, column serial: A spreadsheet rounded'),
  });
  expect(JSON.parse(result.stdout).errors).toMatchObject([{ row: 2, column: 'serial' }]);
});

it.each([
  ['an invalid time zone', 'create-tenant --name A --timezone CST', 1, 'IANA time zone'],
  [
    'the option of an invalid value',
    'create-tenant --name A --timezone UTC --phone-region UK',
    1,
    '--phone-region: ',
  ],
  ['a missing file', `import devices absent.csv --tenant ${tenant.id}`, 1, 'absent.csv does not exist'],
  ['an unknown tenant', 'list-users --tenant nobody', 1, 'Tenant "nobody" does not exist'],
  [
    'a missing password',
    `create-user --tenant ${tenant.id} --email a@b.example --name A --role admin`,
    1,
    'standard input',
  ],
  ['a missing option', 'create-tenant --name A', 2, '--timezone'],
])('names %s and exits with its code', async (_, commandLine, exitCode, cause) => {
  const result = await runAdmin(commandLine);

  expect(result).toMatchObject({ exitCode, stderr: expect.stringContaining(cause) });
});

it('prints one line for a database that it cannot connect to', async () => {
  const databaseUrl = new URL('/demarc_does_not_exist', context.settings.DATABASE_URL).href;

  const result = await runAdmin('list-tenants', { variables: { DATABASE_URL: databaseUrl } });

  expect(result).toMatchObject({
    exitCode: 3,
    stderr: expect.stringMatching(/^Cannot connect .*DATABASE_URL.*\n$/),
  });
});

it('says to migrate a database that has no schema', async () => {
  const emptyDatabase = await createTemporaryDatabase();
  onTestFinished(emptyDatabase.drop);

  const result = await runAdmin('list-tenants', { variables: { DATABASE_URL: emptyDatabase.url } });

  expect(result).toMatchObject({ exitCode: 3, stderr: expect.stringMatching(/^.*npm run migrate.*\n$/) });
});
