import { io } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';
import { serverUrl } from './test-server.js';
import { waitUntil } from './waiting.js';

/** Opens a socket that records its messages, and its other outcomes as `outcomes`. */
export function openSocket(token, url = serverUrl) {
  const socket = io(url, {
    auth: { token },
    transports: ['polling'],
    forceNew: true,
    reconnectionDelayMax: 500,
  });
  const messages = [];
  const outcomes = [];
  socket.onAny((name, payload) => messages.push({ name, ...payload }));
  socket.on('connect_error', (error) => outcomes.push(error.message));
  socket.on('disconnect', (reason) => outcomes.push(reason));
  onTestFinished(() => void socket.disconnect());
  return { socket, messages, outcomes };
}

export async function connectSocket(token, url) {
  const connection = openSocket(token, url);
  await waitUntil(() => expect(connection.socket.connected).toBe(true));
  return connection;
}
