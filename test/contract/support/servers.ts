import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createMockApp } from '../../../dev/mock/createMockApp';
import { runDataOperation } from '../../support/factories';
import { createFaultScope, type FaultScope } from '../../support/testServer';
import { TEST_TIME_ZONE } from '../../support/timeZone';

/** A server with a copy of dev/seed/ and a fault switch that belong to one test. */
export interface SeededServer extends FaultScope {
  /** Precedes each seed email: the real server holds the copies of every test. */
  emailPrefix: string;
}

const mockServers: Server[] = [];

afterEach(() => {
  for (const server of mockServers.splice(0)) server.close().closeAllConnections();
});

export async function seedMockServer(): Promise<SeededServer> {
  const server = createMockApp({ timezone: TEST_TIME_ZONE }).listen(0, '127.0.0.1');
  // After a blocked event loop, the timeout could close a connection that the next request has already reused.
  server.keepAliveTimeout = 0;
  mockServers.push(server);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { ...createFaultScope(`http://127.0.0.1:${port}`), emailPrefix: '' };
}

export async function seedRealServer(): Promise<SeededServer> {
  return {
    ...createFaultScope(),
    emailPrefix: await runDataOperation('loadSeedCopy', { timezone: TEST_TIME_ZONE }),
  };
}

export const SERVERS = [
  { name: 'real', seedServer: seedRealServer },
  { name: 'mock', seedServer: seedMockServer },
];
