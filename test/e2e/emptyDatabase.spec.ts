import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY, SERVER_DIRECTORY } from '../../dev/scripts/prerequisites';
import { test as baseTest, expect } from '../support/playwright';
import { PreviewApp } from '../support/playwright/PreviewApp';
import { startTestServer, type TestServer } from '../support/testServer';
import { TEST_TIME_ZONE } from '../support/timeZone';

const TENANT_NAME = 'Cedar Valley Fiber';
const CREDENTIALS = { email: 'sam@cedarvalley.example', password: 'a password from stdin' };
/** A subscriber and a device in stock from the sample files. */
const ACCOUNT_NO = '100482';
const SERIAL = 'HWTC8A41F2C7';

const test = baseTest.extend<{ server: TestServer }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  server: async ({}, provide) => {
    const server = await startTestServer();
    await provide(server);
    await server.stop();
  },
  app: ({ page, server }, provide) => provide(new PreviewApp(page, server.serverUrl)),
});

function runAdminCommand(server, commandArguments, input = '') {
  execFileSync('npm', ['run', '--silent', 'admin', '--', ...commandArguments], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: server.databaseUrl },
    input,
  });
}

function setUpTenantWithCli(server) {
  const tasksFile = test.info().outputPath('tasks.csv');
  const taskRow = ['WO-1', 'assign_hardware', ACCOUNT_NO, CREDENTIALS.email, new Date().toISOString()];
  writeFileSync(tasksFile, `externalId,type,accountNo,assigneeEmail,dueAt\n${taskRow.join(',')}\n`);
  const samplesDirectory = path.join(ROOT_DIRECTORY, 'docs/samples');
  const tenantOption = ['--tenant', TENANT_NAME];
  const userOptions = ['--email', CREDENTIALS.email, '--name', 'Sam Whitaker', '--role', 'technician'];

  runAdminCommand(server, ['create-tenant', '--name', TENANT_NAME, '--timezone', TEST_TIME_ZONE]);
  runAdminCommand(server, ['create-user', ...tenantOption, ...userOptions], CREDENTIALS.password);
  for (const resource of ['subscribers', 'devices']) {
    const sampleFile = path.join(samplesDirectory, `${resource}.csv`);
    runAdminCommand(server, ['import', resource, sampleFile, ...tenantOption]);
  }
  runAdminCommand(server, ['import', 'tasks', tasksFile, ...tenantOption]);
}

async function fetchDevice(request, { serverUrl }) {
  const loginResponse = await request.post(`${serverUrl}/auth/login`, { data: CREDENTIALS });
  const { token } = await loginResponse.json();
  const searchResponse = await request.get(`${serverUrl}/devices/search?q=${SERIAL}`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  return (await searchResponse.json()).items[0];
}

test('installs a device offline on a database that only the CLI has filled', async ({
  page,
  request,
  server,
  app,
}) => {
  test.slow();
  setUpTenantWithCli(server);
  const stockSync = page.waitForResponse(/\/sync\/stock/);
  await app.signIn(CREDENTIALS, CREDENTIALS.password);
  await page.getByRole('button', { name: /Dana Okafor/ }).click();
  await (await stockSync).finished();
  await app.goOffline();

  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await page.getByRole('button', { name: 'Scan barcode' }).click();
  await app.scanBarcode(SERIAL);
  await expect(page.getByText('Added', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Complete', exact: true }).click();
  await expect(page.getByText(/not sent to the office yet/)).toBeVisible();
  expect(await fetchDevice(request, server)).toMatchObject({ state: 'stock' });
  await app.goOnline();

  await expect(page.getByText(/saved to the office/)).toBeVisible();
  expect(await fetchDevice(request, server)).toMatchObject({ state: 'installed', accountNo: ACCOUNT_NO });
});
