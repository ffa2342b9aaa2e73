import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { context } from './test-server.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const SAMPLES_DIRECTORY = fileURLToPath(new URL('../../../docs/samples', import.meta.url));

/** Runs `npm run admin` from the samples directory. `commandLine` is split at spaces. */
export function runAdmin(commandLine, { input = '', variables = {} } = {}) {
  return new Promise((resolve) => {
    const child = execFile(
      'npm',
      ['run', '--silent', '--prefix', SERVER_DIRECTORY, 'admin', '--', ...commandLine.split(' ')],
      {
        cwd: SAMPLES_DIRECTORY,
        env: { ...process.env, DATABASE_URL: context.settings.DATABASE_URL, ...variables },
      },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
    child.stdin.end(input);
  });
}
