import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { SERVER_DIRECTORY } from '../../../dev/scripts/prerequisites';

/** The production server as a child process, on the test run's temporary database. */
export class ServerProcess {
  /** Undefined while the server is down. Each start takes a free port. */
  url: string | undefined;
  private child: ChildProcess;
  private exit: Promise<unknown>;

  async start() {
    this.child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
      cwd: SERVER_DIRECTORY,
      env: { DATABASE_URL: process.env.TEST_DATABASE_URL, HOST: '127.0.0.1', PORT: '0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    this.exit = once(this.child, 'exit');
    const firstLine = once(createInterface(this.child.stdout), 'line');
    const line = await Promise.race([firstLine, this.exit.then(() => undefined)]);
    if (!line) throw new Error(`The server exited with code ${this.child.exitCode} at startup.`);
    this.url = `http://127.0.0.1:${JSON.parse(line[0]).port}`;
  }

  async kill() {
    this.url = undefined;
    this.child.kill('SIGKILL');
    await this.exit;
  }
}
