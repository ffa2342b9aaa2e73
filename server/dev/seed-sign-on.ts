import type { ServerContext } from '../src/context.js';
import { findActiveUserByEmail } from '../src/modules/accounts/accounts.repository.js';
import { SEED_ACCOUNTS } from './seed.js';
import { startDevelopmentSignOn } from './sign-on.js';

const SIGN_ON_DOMAIN = 'cedarvalley.example';

/** Runs at each start, because the provider's port and secret and the encryption key are new each time. */
export async function startSeedSignOn(context: ServerContext, serverPort: number): Promise<void> {
  const seedUser = await findActiveUserByEmail(context.database, `sam@${SIGN_ON_DOMAIN}`);
  if (!seedUser) return;
  const signOn = await startDevelopmentSignOn(context, serverPort, SEED_ACCOUNTS.password);
  await signOn.enableTenant(seedUser.tenantId, SIGN_ON_DOMAIN);
  console.log(
    `Company sign-on is on for @${SIGN_ON_DOMAIN}, through ${signOn.issuer}, with the test password.`,
  );
}
