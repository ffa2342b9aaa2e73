import { createTenant, createUser } from './factories.js';
import { createClient } from './test-server.js';

/** A signed-in technician of a new tenant, for the test file that imports this module. */
export const tenant = await createTenant();
export const technician = await createUser(tenant);
export const client = await createClient(technician);

export async function readTask({ id }) {
  return (await client.get(`/tasks/${id}`).expect(200)).body;
}
