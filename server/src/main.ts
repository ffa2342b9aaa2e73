import { createServerContext } from './context.js';
import { isDatabaseMigrated } from './database/migrations.js';
import { runEntryPoint } from './run-entry-point.js';
import { startServer } from './server.js';
import { readSettings } from './settings.js';

await runEntryPoint(async () => {
  const context = createServerContext(readSettings(process.env));
  if (!(await isDatabaseMigrated(context.database))) {
    throw new Error('The database that DATABASE_URL names is not migrated. Run "npm run migrate".');
  }

  const server = await startServer(context);
  const signal = await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  context.logger.info({ signal }, 'Server is shutting down');
  await server.close();
});
