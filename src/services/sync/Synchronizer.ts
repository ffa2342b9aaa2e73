import type { LocalDatabase, Sql } from '@/database/LocalDatabase';
import { listRetainedRecordIds, replaceRecords, saveRecords } from '@/database/recordQueries';
import { saveSyncState } from '@/database/syncStateQueries';
import type { ApiCall, ApiClient } from '@/services/api/ApiClient';
import type { Profile, Schemas } from '@/types/api';
import type { Records, RecordType } from '@/types/records';
import type { Subscriber } from '@/types/subscribers';
import { coalesceRuns } from '@/utils/coalesceRuns';
import type { Observable } from '@/utils/Observable';
import { storeOpenedAccount, storeTaskAccounts } from './accountCache';
import type { SendGuard } from './SendGuard';
import { syncStock } from './syncStock';
import { storeTaskTickets } from './ticketCache';

/** The server's limit on `taskIds`. */
const MAX_EXTRA_TASK_COUNT = 100;

interface Dependencies {
  api: ApiClient;
  database: LocalDatabase;
  sendGuard: SendGuard;
  profile: Observable<Profile>;
}

/** Copies the server's records into SQLite. */
export class Synchronizer {
  private readonly openRecordIds: string[] = [];

  constructor(private readonly dependencies: Dependencies) {}

  /** Fetches the user's offline data and evicts the records that left it. */
  readonly syncRecords = coalesceRuns(async () => {
    const { sendGuard, profile } = this.dependencies;
    const { user, tenant } = await sendGuard.runRead(
      () => this.fetchSnapshot(),
      (sql, snapshot) => this.storeSnapshot(sql, snapshot),
    );
    if (JSON.stringify({ user, tenant }) !== JSON.stringify(profile.getValue()))
      profile.setValue({ user, tenant });
  });

  readonly syncStock = coalesceRuns(() => {
    const { api, database, sendGuard } = this.dependencies;
    return sendGuard.runIncrementalSync(() => syncStock(api, database));
  });

  /** Fetches with `call` and stores the response, in order with sends and other stored reads. */
  fetchAndStore<Data>(
    call: ApiCall<Data>,
    storeData: (sql: Sql, data: Data) => Promise<void>,
    signal?: AbortSignal,
  ): Promise<Data> {
    const { api, sendGuard } = this.dependencies;
    return sendGuard.runRead(() => api.request(call, { signal }), storeData);
  }

  /** Fetches one record and stores it. */
  fetchRecord<Type extends RecordType>(type: Type, call: ApiCall<Records[Type]>): Promise<Records[Type]> {
    return this.fetchAndStore(call, (sql, record) => saveRecords(sql, type, [record]));
  }

  /** Fetches one account and stores it. Only the returned value holds its financial fields. */
  fetchAccount(id: string): Promise<Subscriber> {
    return this.fetchAndStore(
      (client) => client.GET('/subscribers/{id}', { params: { path: { id } } }),
      storeOpenedAccount,
    );
  }

  /** Keeps a record stored and current while a screen shows it. Returns the function that releases it. */
  retainRecord(id: string): () => void {
    this.openRecordIds.push(id);
    return () => this.openRecordIds.splice(this.openRecordIds.indexOf(id), 1);
  }

  private async fetchSnapshot(): Promise<Schemas['SyncSnapshot']> {
    const { api, database } = this.dependencies;
    const retainedIds = await database.read((sql) => listRetainedRecordIds(sql, 'task', this.openRecordIds));
    const taskIds = retainedIds.slice(0, MAX_EXTRA_TASK_COUNT).join(',') || undefined;
    return api.request((client) => client.GET('/sync', { params: { query: { taskIds } } }));
  }

  private async storeSnapshot(sql: Sql, snapshot: Schemas['SyncSnapshot']): Promise<void> {
    const { user, tenant, tasks, subscribers, tickets } = snapshot;
    await replaceRecords(sql, 'task', tasks, this.openRecordIds);
    await storeTaskAccounts(sql, subscribers, this.openRecordIds);
    await storeTaskTickets(sql, tickets, this.openRecordIds);
    await saveSyncState(sql, 'profile', { user, tenant });
    await saveSyncState(sql, 'lastSyncedAt', new Date().toISOString());
  }
}
