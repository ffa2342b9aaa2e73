import { createUser } from '../support/factories.js';
import { createClient } from '../support/test-server.js';

export async function getTenantOverview({ tenant }) {
  const { token } = await createClient(await createUser(tenant, { role: 'admin' }));
  return { token };
}
