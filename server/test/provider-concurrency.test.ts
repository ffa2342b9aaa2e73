import { expect, it, onTestFinished, vi } from 'vitest';
import { subscribers } from '../src/database/schema/index.js';
import { lockTenantImports } from '../src/modules/imports/imports.repository.js';
import { createTenant, createUser } from './support/factories.js';
import { listTenantRows } from './support/imports.js';
import { createProviderClient } from './support/provider-client.js';
import { context, createClient, database } from './support/test-server.js';
import { waitUntil } from './support/waiting.js';

const enqueueSpy = vi.spyOn(context, 'enqueueProviderWrite');

function waitForQueuedWrites(writeCount) {
  onTestFinished(() => enqueueSpy.mockClear());
  return waitUntil(() => expect(enqueueSpy).toHaveBeenCalledTimes(writeCount));
}

function runDuringImport(tenant, run) {
  return database.transaction(async (transaction) => {
    await lockTenantImports(transaction, tenant.id);
    return run();
  });
}

it('serves users while more batches than pool connections wait for an import', async () => {
  const tenant = await createTenant();
  const [provider, client] = [
    await createProviderClient(tenant),
    await createClient(await createUser(tenant)),
  ];
  const batchCount = 2 * context.settings.DATABASE_POOL_SIZE;

  const { profileResponse, batchStatuses } = await runDuringImport(tenant, async () => {
    const batchStatuses = Array.from({ length: batchCount }, (_, index) =>
      provider.upsert('groups', { name: `Group ${index}` }).then(({ status }) => status),
    );
    await waitForQueuedWrites(batchCount);
    return { profileResponse: await client.get('/me'), batchStatuses };
  });

  expect(profileResponse.status).toBe(200);
  expect(await Promise.all(batchStatuses)).toEqual(Array(batchCount).fill(200));
});

it('does not apply a queued batch whose client has disconnected', async () => {
  const tenant = await createTenant();
  const provider = await createProviderClient(tenant);

  await runDuringImport(tenant, async () => {
    provider.upsert('groups', { name: 'Harbor' }).end(() => {});
    await waitForQueuedWrites(1);
    const abortedRequest = provider.upsert('subscribers', { accountNo: '1', name: 'Mei Chen' });
    abortedRequest.end(() => {});
    await waitForQueuedWrites(2);
    abortedRequest.abort();
    await provider.get('/provider/changes');
  });
  await provider.upsert('groups', { name: 'Harbor' }).expect(200);

  expect(await listTenantRows(tenant, subscribers)).toEqual([]);
});
