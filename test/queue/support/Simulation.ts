import { findDraft } from '@/database/draftQueries';
import { listUnsentChanges } from '@/database/queueQueries';
import type { QueueEvent } from '@/services/queue/QueueProcessor';
import { findRecordView } from '@/services/queue/recordViews';
import type { Account } from '@/services/session/Account';
import { SessionManager } from '@/services/session/SessionManager';
import type { FormName } from '@/types/drafts';
import type { RecordType } from '@/types/records';
import { createMemorySecureStorage } from '../../fakes/createMemorySecureStorage';
import { FakeFileStorage } from '../../fakes/FakeFileStorage';
import { MemoryDisk } from './MemoryDisk';
import { NetworkModel } from './NetworkModel';
import { ServerModel } from './ServerModel';

export const SEND_TIMEOUT_MS = 30_000;
export const RETRY_INTERVAL_MS = 10_000;

/** Only the clock is faked, so that `waitUntilIdle` can use the real event loop. */
export function installFakeClock() {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask', 'performance', 'hrtime'] });
}

/** SQLite and the network model answer in microtasks, so the app is idle after one turn of the event loop. */
export function waitUntilIdle() {
  return new Promise((resolve) => setImmediate(resolve));
}

export async function advanceTime(durationMs: number) {
  await jest.advanceTimersByTimeAsync(durationMs);
  await waitUntilIdle();
}

/** The app's real services on one phone, with models of the network and the server. */
export class Simulation {
  readonly server = new ServerModel();
  readonly network = new NetworkModel(this.server);
  readonly disk = new MemoryDisk();
  readonly secureStorage = createMemorySecureStorage();
  readonly events: QueueEvent[] = [];
  apiUrl = 'https://demarc.test';
  sessionManager: SessionManager;
  private idCount = 0;

  constructor() {
    globalThis.fetch = this.network.fetch as typeof fetch;
  }

  readonly generateId = () => `id-${++this.idCount}`;

  get sessionState() {
    return this.sessionManager.state.getValue();
  }

  get account(): Account | undefined {
    return this.sessionState.status === 'signed_in' ? this.sessionState.account : undefined;
  }

  /** Starts the app, after killing it if it is running. */
  async launchApp() {
    // `clearAllTimers` also resets the clock.
    const now = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(now);
    this.network.dropResponses();
    await this.disk.startLaunch();
    const { apiUrl, generateId, secureStorage, disk } = this;
    const { openSqliteConnection } = disk;
    this.sessionManager = new SessionManager({
      apiUrl,
      generateId,
      secureStorage,
      openSqliteConnection,
      fileStorage: new FakeFileStorage(),
    });

    let mountedAccount: Account | undefined;
    this.sessionManager.state.subscribe((state) => {
      if (state.status !== 'signed_in' || state.account === mountedAccount) return;
      mountedAccount = state.account;
      mountedAccount.processor.events.subscribe((event) => this.events.push(event));
      mountedAccount.handleForeground();
    });
    await this.sessionManager.restoreSession();
    await waitUntilIdle();
  }

  async signIn(userId = 'sam') {
    await this.sessionManager.signIn(`${userId}@example.com`, 'password');
    await waitUntilIdle();
  }

  goOffline() {
    this.network.constantFault = 'lost_request';
  }

  async goOnline() {
    this.network.constantFault = undefined;
    this.account?.handleNetworkChange();
    await waitUntilIdle();
  }

  async enqueueProcess(kind, recordId: string, payload = {}, options = {}) {
    const result = await this.account.queue.enqueueProcess({ kind, recordId, payload, ...options });
    await waitUntilIdle();
    return result;
  }

  addNote(recordId: string, body: string) {
    return this.enqueueProcess('task_note', recordId, { id: this.generateId(), body });
  }

  listChanges() {
    return this.account.database.read(listUnsentChanges);
  }

  findView<Type extends RecordType = 'task'>(recordId: string, type = 'task' as Type) {
    const { database, profile } = this.account;
    return database.read((sql) => findRecordView(sql, profile.getValue().user, type, recordId));
  }

  findDraft<Name extends FormName>(recordId: string, formName: Name) {
    return this.account.database.read((sql) => findDraft(sql, { recordId, formName }));
  }

  async close() {
    jest.clearAllTimers();
    await this.disk.close();
  }
}
