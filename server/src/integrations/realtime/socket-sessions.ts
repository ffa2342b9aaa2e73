import type { Server, Socket } from 'socket.io';
import type { ServerContext } from '../../context.js';
import { findActor, type Actor } from '../../modules/accounts/accounts.repository.js';
import { hashToken } from '../../modules/accounts/credentials.js';

export function getRoomName(scope: 'tenant' | 'user' | 'session', id: string): string {
  return `${scope}:${id}`;
}

/** Admits only a socket whose handshake holds a valid session token, and disconnects it at the expiry. */
export function requireSessions(io: Server, { database, logger }: ServerContext): void {
  // A client reconnects after its transport closes, but not after a refusal.
  function closeTransport(socket: Socket, error: Error): void {
    logger.warn({ reason: String(error.cause ?? error.name) }, 'Session lookup for a socket failed');
    socket.conn.close();
  }

  io.use((socket, next) => {
    const { token } = socket.handshake.auth;
    findActor(database, hashToken(typeof token === 'string' ? token : '')).then(
      (actor) => {
        socket.data = actor;
        next(actor ? undefined : new Error('unauthenticated'));
      },
      (error) => closeTransport(socket, error),
    );
  });

  io.on('connection', (socket) => {
    const { session, user, tenant }: Actor = socket.data;
    void socket.join([
      getRoomName('tenant', tenant.id),
      getRoomName('user', user.id),
      getRoomName('session', session.tokenHash),
    ]);
    const expiryTimer = setTimeout(() => socket.disconnect(true), Date.parse(session.expiresAt) - Date.now());
    socket.on('disconnect', () => clearTimeout(expiryTimer));

    // A session that ended during the handshake was announced before this socket joined its room.
    findActor(database, session.tokenHash).then(
      (actor) => actor ?? socket.disconnect(true),
      (error) => closeTransport(socket, error),
    );
  });
}
