import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { listDocCommands, runShellScript } from '../../support/doc-commands.js';
import { waitUntilListening } from '../ports.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));

/** Builds the server in `outputDirectory` by the guide's command, without dev/ and test/. */
export async function buildRelease(outputDirectory) {
  const excludedPaths = ['node_modules', 'dist', 'dev', 'test', 'media'];
  await cp(SERVER_DIRECTORY, outputDirectory, {
    recursive: true,
    filter: (path) => !excludedPaths.includes(basename(path)),
  });
  const [buildCommand] = listDocCommands('deployment.md', 'Build and start')[0].split('\n');
  await runShellScript(buildCommand, {
    cwd: outputDirectory,
    variables: { npm_config_prefer_offline: 'true' },
  });
}

/** Migrates and starts one instance, as the systemd sample does. */
export async function startInstance(releaseDirectory, settings) {
  const variables = { NODE_ENV: 'production', LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent', ...settings };
  await runShellScript('node dist/migrate.js', { cwd: releaseDirectory, variables });
  const child = spawn(process.execPath, ['--max-old-space-size=1024', 'dist/main.js'], {
    cwd: releaseDirectory,
    env: variables,
    stdio: 'inherit',
  });
  const exitPromise = once(child, 'exit');
  await waitUntilListening(settings.PORT);

  return {
    /** Resolves with the exit code, or with null if the signal ended the process. */
    async stop(signal) {
      child.kill(signal);
      const [exitCode] = await exitPromise;
      return exitCode;
    },
  };
}
