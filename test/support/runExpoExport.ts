import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs `expo export` with `options` in the Expo project at `projectDirectory`. */
export async function runExpoExport(
  projectDirectory: string,
  options: string[],
  environment: Record<string, string> = {},
): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--max-workers', '2', ...options],
    { cwd: projectDirectory, env: { ...process.env, ...environment } },
  );
}
