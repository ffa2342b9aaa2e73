import type { SqliteConnection } from '@/database/SqliteConnection';
import { openNodeSqliteConnection } from '../../fakes/openNodeSqliteConnection';

/** In-memory SQLite databases that outlive the app, which can be killed between any two statements. */
export class MemoryDisk {
  readonly databases = new Map<string, SqliteConnection>();
  isAppKilled = false;
  private remainingStatementCount = Infinity;
  private launchCount = 0;

  readonly openSqliteConnection = async (name: string): Promise<SqliteConnection> => {
    if (!this.databases.has(name)) this.databases.set(name, openNodeSqliteConnection());
    const database = this.databases.get(name);
    const launchIndex = this.launchCount;
    let isClosed = false;

    const runStatement = <Result>(run: () => Promise<Result>): Promise<Result> => {
      if (this.remainingStatementCount-- <= 0) this.isAppKilled = true;
      if (this.isAppKilled || launchIndex !== this.launchCount) return new Promise(() => undefined);
      return isClosed ? Promise.reject(new Error(`Database "${name}" is closed.`)) : run();
    };
    return {
      execute: (statements) => runStatement(() => database.execute(statements)),
      query: (statement, parameters) => runStatement(() => database.query(statement, parameters)),
      close: async () => void (isClosed = true),
    };
  };

  killAppAfter(statementCount: number) {
    this.remainingStatementCount = statementCount;
  }

  async runWithoutKill(run: () => Promise<void>) {
    const { remainingStatementCount } = this;
    this.remainingStatementCount = Infinity;
    await run();
    this.remainingStatementCount = remainingStatementCount;
  }

  /** Rolls back the previous launch's open transaction. Its connections never return from a statement again. */
  async startLaunch() {
    this.launchCount += 1;
    this.isAppKilled = false;
    this.remainingStatementCount = Infinity;
    for (const database of this.databases.values()) await database.execute('ROLLBACK').catch(() => undefined);
  }

  /** Makes SQLite itself report a full disk for any write that needs a new page. */
  async setFull(isFull: boolean) {
    for (const database of this.databases.values())
      await database.query(`PRAGMA max_page_count = ${isFull ? 1 : 1_000_000}`, []);
  }

  async close() {
    for (const database of this.databases.values()) await database.close();
  }
}
