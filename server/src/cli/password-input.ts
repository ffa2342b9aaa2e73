import { createInterface } from 'node:readline/promises';
import { text } from 'node:stream/consumers';

async function promptForPassword(name: string): Promise<string> {
  // With no output stream, readline does not echo what is typed.
  const terminal = createInterface({ input: process.stdin, terminal: true });
  terminal.on('SIGINT', () => process.kill(process.pid, 'SIGINT'));
  process.stderr.write(`Enter the ${name}: `);
  try {
    return await terminal.question('');
  } finally {
    terminal.close();
    process.stderr.write('\n');
  }
}

/** Reads a password from standard input. An argument would show in the process list and the shell history. */
export async function readPassword(name = 'password'): Promise<string> {
  if (process.stdin.isTTY) return promptForPassword(name);
  const password = (await text(process.stdin)).replace(/\r?\n$/, '');
  if (!password || /[\r\n]/.test(password))
    throw new Error(`Expected the ${name} as one line on standard input.`);
  return password;
}
