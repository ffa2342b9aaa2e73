import { createHash, randomUUID } from 'node:crypto';
import { insertRow, type Row, type Values } from './factories';
import { getServerUrl } from './testServer';

/** Posts a record as the provider's system does, so that the tenant's sockets are told. */
export async function postRecord(tenant: Row, resource: string, record: Values): Promise<void> {
  const key = randomUUID();
  await insertRow('apiKeys', {
    tenantId: tenant.id,
    name: key,
    keyHash: createHash('sha256').update(key).digest('base64url'),
  });
  const response = await fetch(`${getServerUrl()}/provider/${resource}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${key}` },
    body: JSON.stringify({ records: [record] }),
  });
  if (!response.ok) throw new Error(`POST /provider/${resource} failed: ${await response.text()}`);
}
