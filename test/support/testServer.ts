import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { FaultName } from '../../dev/faults/createFaultMiddleware';
import { checkPrerequisites, SERVER_DIRECTORY } from '../../dev/scripts/prerequisites';

export interface TestServer {
  serverUrl: string;
  databaseUrl: string;
  /** Ends the process and drops its database. */
  stop(): Promise<void>;
}

/** Starts the real server in a child process, on a free port and an empty temporary database. */
export async function startTestServer(): Promise<TestServer> {
  const databaseUrl = await checkPrerequisites();
  const child = fork('test/harness/main.ts', {
    cwd: SERVER_DIRECTORY,
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
  const exit = once(child, 'exit');
  const [addresses] = await Promise.race([once(child, 'message'), exit]);
  if (!child.connected) throw new Error(`The test server exited with code ${child.exitCode} at startup.`);

  return {
    ...addresses,
    async stop() {
      child.disconnect();
      await exit;
    },
  };
}

/** Starts the server that the factories and `createFaultScope` use, in this process and its workers. */
export async function startSharedTestServer(): Promise<TestServer> {
  const server = await startTestServer();
  process.env.TEST_SERVER_URL = server.serverUrl;
  process.env.TEST_DATABASE_URL = server.databaseUrl;
  return server;
}

export function getServerUrl(): string {
  const serverUrl = process.env.TEST_SERVER_URL;
  if (!serverUrl) throw new Error('TEST_SERVER_URL is not set; call startSharedTestServer first.');
  return serverUrl;
}

export interface FaultScope {
  /** The base URL whose requests the fault applies to. */
  apiUrl: string;
  setFault(name: FaultName, options?: { delayMs?: number; code?: string }): Promise<void>;
}

export function createFaultScope(serverUrl = getServerUrl()): FaultScope {
  const scope = randomUUID();
  return {
    apiUrl: `${serverUrl}/scopes/${scope}`,
    async setFault(name, options = {}) {
      const query = new URLSearchParams({ scope });
      for (const [key, value] of Object.entries(options)) query.set(key, String(value));
      const response = await fetch(`${serverUrl}/dev/faults/${name}?${query}`, { method: 'PUT' });
      const text = await response.text();
      if (!response.ok) throw new Error(`setFault("${name}") failed: ${text}`);
    },
  };
}
