// The server that the app's Jest and Playwright tests fork. It lives for as long as its IPC channel.
import { createLoggingSmsGateway } from '../../dev/logging-sms-gateway.js';
import { createDevelopmentMiddleware } from '../../dev/middleware.js';
import { allowPreviewPopup, startDevelopmentSignOn } from '../../dev/sign-on.js';
import { createServerContext } from '../../src/context.js';
import { migrateDatabase } from '../../src/database/migrations.js';
import { startServer } from '../../src/server.js';
import { readSettings } from '../../src/settings.js';
import { createTemporaryDatabase } from '../support/databases.js';
import { createMediaDirectory } from '../support/media-directory.js';
import { PROVIDER_PASSWORD } from '../support/sign-on-browser.js';
import { createTestDataRouter } from './test-data-router.js';

const temporaryDatabase = await createTemporaryDatabase();
const mediaDirectory = createMediaDirectory();
process.once('exit', mediaDirectory.remove);
process.once('disconnect', () => temporaryDatabase.drop().finally(() => process.exit()));
// Ctrl-C also reaches the test runner, whose exit closes the channel.
process.on('SIGINT', () => undefined);

await migrateDatabase(temporaryDatabase.url);
const context = createServerContext(
  readSettings({
    DATABASE_URL: temporaryDatabase.url,
    MEDIA_DIRECTORY: mediaDirectory.path,
    PORT: '0',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
  }),
);
context.smsGateway = createLoggingSmsGateway(context);

let signOnPromise;
async function enableSignOn(tenantId, domain) {
  signOnPromise ??= startDevelopmentSignOn(context, server.port, PROVIDER_PASSWORD);
  return (await signOnPromise).enableTenant(tenantId, domain);
}

// Compiling a test file can block a Jest worker for a minute, so it would not see an idle connection time out.
// Its next request would reuse that connection and read the server's 408.
const DISABLED_TIMEOUTS = { headersTimeout: 0, requestTimeout: 0, keepAliveTimeout: 0 };

const server = await startServer(
  context,
  [
    createTestDataRouter(context.database, { enableSignOn }),
    allowPreviewPopup,
    ...createDevelopmentMiddleware(),
  ],
  DISABLED_TIMEOUTS,
);
process.send({ serverUrl: `http://127.0.0.1:${server.port}`, databaseUrl: temporaryDatabase.url });
