import { checkPrerequisites, createDatabaseIfMissing, SERVER_DIRECTORY } from './prerequisites';
import { runApiAndApp } from './runApiAndApp';
import { runInServerDirectory } from './runInServerDirectory';

async function startDevelopment(): Promise<void> {
  await createDatabaseIfMissing(await checkPrerequisites());
  runInServerDirectory('tsx dev/seed-main.ts');
  await runApiAndApp('tsx dev/main.ts', SERVER_DIRECTORY);
}

void startDevelopment();
