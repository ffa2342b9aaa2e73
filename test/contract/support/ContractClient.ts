import { randomUUID } from 'node:crypto';
import seedAccounts from '../../../dev/seed/tenants.json';
import { SEED_EMAILS } from './seed';
import type { SeededServer } from './servers';

interface WriteOptions {
  method?: string;
  key?: string;
  headers?: Record<string, string>;
}

/** Sends untyped requests, so that a test can send invalid ones. */
export class ContractClient {
  constructor(
    readonly server: SeededServer,
    private readonly token = '',
  ) {}

  async sendRequest(method: string, path: string, body?: unknown, headers = {}) {
    const response = await fetch(`${this.server.apiUrl}${path}`, {
      method,
      headers: { Authorization: `Bearer ${this.token}`, 'Content-Type': 'application/json', ...headers },
      body: JSON.stringify(body),
    });
    return { status: response.status, body: JSON.parse(await response.text()) };
  }

  sendRead(path: string) {
    return this.sendRequest('GET', path);
  }

  sendWrite(
    path: string,
    body?: unknown,
    { method = 'POST', key = randomUUID(), headers }: WriteOptions = {},
  ) {
    return this.sendRequest(method, path, body, { 'Idempotency-Key': key, ...headers });
  }

  async getTask(externalId: string) {
    const { body } = await this.sendRead('/sync');
    return body.tasks.find((task) => task.externalId === externalId);
  }

  async startTask(externalId: string) {
    const { id } = await this.getTask(externalId);
    return (await this.sendWrite(`/tasks/${id}/start`)).body;
  }

  async getDevice(serial: string) {
    const { body } = await this.sendRequest('POST', '/devices/lookup', { identifiers: [serial] });
    return body.items[0];
  }
}

export function sendLogin(server: SeededServer, email: string, password = seedAccounts.password) {
  const body = { email: server.emailPrefix + email, password };
  return new ContractClient(server).sendRequest('POST', '/auth/login', body);
}

export async function signIn(server: SeededServer, email = SEED_EMAILS.technician) {
  const { body } = await sendLogin(server, email);
  return new ContractClient(server, body.token);
}

export function buildNote(task, body = 'Left a door tag.') {
  return { id: randomUUID(), parentType: 'task', parentId: task.id, body };
}

export function buildProblemResponse(status: number, code: string, extensions = {}) {
  return { status, body: { status, code, ...extensions } };
}
