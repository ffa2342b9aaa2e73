import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';

/** Lists the `sh` code blocks under a second-level heading of a page in docs/. */
export function listDocCommands(fileName, heading) {
  const page = readFileSync(new URL(`../../../docs/${fileName}`, import.meta.url), 'utf8');
  const section = page.split(/^## /m).find((text) => text.startsWith(heading));
  return [...section.matchAll(/```sh\n(.*?)```/gs)].map((match) => match[1]);
}

/** Runs `script` in bash, stopping at the first failure, and returns its standard output. */
export async function runShellScript(script, { cwd, variables }) {
  const { stdout } = await promisify(execFile)('bash', ['-euo', 'pipefail', '-c', script], {
    cwd,
    env: { ...process.env, ...variables },
  });
  return stdout;
}
