import { execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const readOutput = (command, ...args) => execFileSync(command, args, { encoding: 'utf8' }).trim();

/** PostgreSQL refuses to run as root. */
function getServerUser() {
  if (process.getuid() !== 0) return {};
  return { uid: Number(readOutput('id', '-u', 'postgres')), gid: Number(readOutput('id', '-g', 'postgres')) };
}

/** Starts a private cluster, so that a test can crash it without affecting the one in DATABASE_URL. */
export function startPostgresql(port) {
  const directory = mkdtempSync(join(tmpdir(), 'demarc-postgresql-'));
  const binaryDirectory = readOutput('pg_config', '--bindir');
  const user = getServerUser();
  if (user.uid) chownSync(directory, user.uid, user.gid);

  const runTool = (name, ...args) =>
    execFileSync(join(binaryDirectory, name), args, {
      ...user,
      cwd: directory,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  const controlServer = (...args) =>
    runTool(
      'pg_ctl',
      '--pgdata=data',
      '--log=server.log',
      `--options=-h 127.0.0.1 -p ${port} -k ${directory}`,
      '--wait',
      ...args,
    );

  runTool(
    'initdb',
    '--pgdata=data',
    '--username=demarc',
    '--auth=trust',
    '--encoding=UTF8',
    '--locale=C.UTF-8',
    '--no-sync',
  );
  controlServer('start');

  return {
    createDatabase(name) {
      runTool('createdb', '--host=127.0.0.1', `--port=${port}`, '--username=demarc', name);
      return `postgres://demarc@127.0.0.1:${port}/${name}`;
    },
    crashAndRestart: () => controlServer('--mode=immediate', 'restart'),
    stop() {
      controlServer('--mode=immediate', 'stop');
      rmSync(directory, { recursive: true });
    },
  };
}
