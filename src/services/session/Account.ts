import type { LocalDatabase } from '@/database/LocalDatabase';
import { listUnsentChanges } from '@/database/queueQueries';
import { ApiClient } from '@/services/api/ApiClient';
import { ConnectionMonitor } from '@/services/api/ConnectionMonitor';
import { isUnreachableError } from '@/services/api/errors';
import type { PlatformServices } from '@/services/platform/PlatformServices';
import { ProcessQueue } from '@/services/queue/ProcessQueue';
import { QueueProcessor } from '@/services/queue/QueueProcessor';
import { findNextProcess } from '@/services/queue/queueRules';
import { SendGuard } from '@/services/sync/SendGuard';
import { Synchronizer } from '@/services/sync/Synchronizer';
import { AttachmentDownloader } from '@/services/uploads/AttachmentDownloader';
import { AttachmentImporter } from '@/services/uploads/AttachmentImporter';
import { AttachmentPaths } from '@/services/uploads/AttachmentPaths';
import { UploadWorker } from '@/services/uploads/UploadWorker';
import type { Profile } from '@/types/api';
import { Observable } from '@/utils/Observable';

const RETRY_INTERVAL_MS = 10_000;
const SYNC_INTERVAL_MS = 60_000;

interface AccountOptions extends Pick<PlatformServices, 'fileStorage' | 'mediaPicker'> {
  /** Identifies the server and the user in storage names. */
  storageKey: string;
  apiUrl: string;
  database: LocalDatabase;
  profile: Profile;
  generateId(): string;
  getToken(): string;
  onTokenRejected(token: string): void;
}

/** The services of one signed-in user, and the schedule on which they send and sync. */
export class Account {
  readonly storageKey: string;
  readonly database: LocalDatabase;
  readonly profile: Observable<Profile>;
  readonly api: ApiClient;
  readonly connection: ConnectionMonitor;
  readonly queue: ProcessQueue;
  readonly processor: QueueProcessor;
  readonly synchronizer: Synchronizer;
  readonly attachmentImporter: AttachmentImporter;
  readonly attachmentDownloader: AttachmentDownloader;
  readonly uploadWorker: UploadWorker;
  readonly hasRefreshFailed = new Observable(false);
  private timer: ReturnType<typeof setInterval> | undefined;
  private lastSyncTime = 0;

  constructor({
    storageKey,
    apiUrl,
    database,
    generateId,
    fileStorage,
    mediaPicker,
    ...options
  }: AccountOptions) {
    const profile = new Observable(options.profile);
    const api = new ApiClient(apiUrl, options);
    const sendGuard = new SendGuard(database);
    this.storageKey = storageKey;
    this.database = database;
    this.profile = profile;
    this.api = api;
    this.connection = new ConnectionMonitor(api);
    this.processor = new QueueProcessor({ api, database, connection: this.connection, sendGuard });
    this.queue = new ProcessQueue({
      database,
      profile,
      generateId,
      onProcessReady: () => {
        // On a slow link, a chunk in flight would make the health check time out.
        void this.uploadWorker.pauseUploads();
        void this.sendChanges();
      },
    });
    this.synchronizer = new Synchronizer({ api, database, sendGuard, profile });

    const files = { database, fileStorage, paths: new AttachmentPaths(storageKey) };
    this.attachmentImporter = new AttachmentImporter({
      ...files,
      storageKey,
      profile,
      queue: this.queue,
      mediaPicker,
      generateId,
    });
    this.attachmentDownloader = new AttachmentDownloader({ ...files, api });
    this.uploadWorker = new UploadWorker({ ...files, api });

    this.processor.events.subscribe(({ type }) => {
      // A rejection means that the phone's copy is out of date.
      if (type === 'failed') void this.refreshRecords();
    });
  }

  /** Sends what waits, then syncs. Never rejects: `connection` and `hasRefreshFailed` hold the result. */
  readonly refreshRecords = async (): Promise<void> => {
    if (await this.drainQueue()) await this.syncRecords();
  };

  handleNetworkChange(): void {
    this.connection.abortHealthCheck();
    // The socket of an open chunk may be dead.
    void this.uploadWorker.pauseUploads();
    void this.refreshRecords();
  }

  handleForeground(): void {
    clearInterval(this.timer);
    this.timer = setInterval(() => void this.refreshIfDue(), RETRY_INTERVAL_MS);
    this.processor.setSuspended(false);
    this.handleNetworkChange();
  }

  handleBackground(): void {
    clearInterval(this.timer);
    this.processor.setSuspended(true);
  }

  /** Aborts every request and waits until nothing more will be stored. An open send stays pending. */
  async stop(): Promise<void> {
    this.handleBackground();
    this.api.close();
    await Promise.allSettled([
      this.processor.drainQueue(),
      this.uploadWorker.pauseUploads(),
      this.synchronizer.syncRecords(),
      this.synchronizer.syncStock(),
    ]);
  }

  /** Sends what waits, and starts a sync if the connection has just returned. Never rejects. */
  async sendChanges(): Promise<void> {
    const wasOffline = this.connection.isOffline.getValue();
    if ((await this.drainQueue()) && wasOffline) void this.syncRecords();
  }

  /** After a storage failure the process is still queued, and the timer tries again. */
  private async drainQueue(): Promise<boolean> {
    const isOnline = await this.processor.drainQueue().catch(() => {
      this.hasRefreshFailed.setValue(true);
      return false;
    });
    if (isOnline) void this.uploadWorker.sendUploads();
    return isOnline;
  }

  private async syncRecords(): Promise<void> {
    this.lastSyncTime = Date.now();
    try {
      await this.synchronizer.syncRecords();
      this.hasRefreshFailed.setValue(false);
      // The first stock sync is large, so nothing waits for it. After a failure, the next one resumes it.
      this.synchronizer.syncStock().catch(() => undefined);
    } catch (error) {
      if (isUnreachableError(error)) this.connection.isOffline.setValue(true);
      else this.hasRefreshFailed.setValue(true);
    }
  }

  private async refreshIfDue(): Promise<void> {
    const changes = await this.database.read(listUnsentChanges).catch(() => []);
    if (findNextProcess(changes) || this.connection.isOffline.getValue()) await this.sendChanges();
    else if (Math.abs(Date.now() - this.lastSyncTime) >= SYNC_INTERVAL_MS) await this.refreshRecords();
    else await this.uploadWorker.sendUploads();
  }
}
