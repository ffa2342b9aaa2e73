import { spawnSync } from 'node:child_process';
import { SERVER_DIRECTORY } from './prerequisites';

/** Runs a shell command in server/. If it fails, this process exits with its status. */
export function runInServerDirectory(command: string): void {
  const { status } = spawnSync(command, { cwd: SERVER_DIRECTORY, shell: true, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}
