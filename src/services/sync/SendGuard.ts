import { Mutex } from 'async-mutex';
import type { LocalDatabase, Sql } from '@/database/LocalDatabase';

/** Orders sends and stored reads, so that a stored record never returns to an older version. */
export class SendGuard {
  private readonly sendMutex = new Mutex();
  private readonly sequenceMutex = new Mutex();
  private readonly readMutex = new Mutex();
  private startedSendCount = 0;

  constructor(private readonly database: LocalDatabase) {}

  /** Runs one send at a time. `send` includes storing its outcome. */
  runSend<Result>(send: () => Promise<Result>): Promise<Result> {
    return this.sendMutex.runExclusive(() => {
      this.startedSendCount += 1;
      return send();
    });
  }

  /** Runs consecutive sends. No read starts between two of them, because the second would discard it. */
  runSendSequence(sendAll: () => Promise<void>): Promise<void> {
    return this.sequenceMutex.runExclusive(sendAll);
  }

  /** Fetches and stores, one read at a time. A response that overlapped a send is discarded and fetched again. */
  runRead<Data>(
    fetchData: () => Promise<Data>,
    storeData: (sql: Sql, data: Data) => Promise<void>,
  ): Promise<Data> {
    return this.readMutex.runExclusive(async () => {
      for (;;) {
        while (this.isSending()) await this.waitForSends();
        const sendCountBeforeFetch = this.startedSendCount;
        const data = await fetchData();
        const isStored = await this.database.write('records', async (sql) => {
          if (this.startedSendCount !== sendCountBeforeFetch) return false;
          await storeData(sql, data);
          return true;
        });
        if (isStored) return data;
      }
    });
  }

  /** For a sync too large to hold back other reads: runs it again after an overlap, to correct what it stored. */
  async runIncrementalSync(sync: () => Promise<void>): Promise<void> {
    let sendCountBeforeSync: number;
    do {
      while (this.isSending()) await this.waitForSends();
      sendCountBeforeSync = this.startedSendCount;
      await sync();
    } while (this.startedSendCount !== sendCountBeforeSync);
  }

  private isSending(): boolean {
    return this.sequenceMutex.isLocked() || this.sendMutex.isLocked();
  }

  private async waitForSends(): Promise<void> {
    await this.sequenceMutex.waitForUnlock();
    await this.sendMutex.waitForUnlock();
  }
}
