import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { vi } from 'vitest';

export async function findFreePorts(count) {
  const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

async function assertListening(port) {
  const socket = connect(port, '127.0.0.1');
  await once(socket, 'connect');
  socket.destroy();
}

export function waitUntilListening(port) {
  return vi.waitFor(() => assertListening(port), { timeout: 60_000 });
}
