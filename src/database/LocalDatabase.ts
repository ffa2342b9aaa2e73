import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { Emitter } from '@/utils/Emitter';
import { migrateDatabase } from './migrateDatabase';
import { RowCache } from './RowCache';
import { runTransaction, type SqliteConnection, type SqliteValue } from './SqliteConnection';

/** The handle that query functions take. It is valid only inside the `read` or `write` that supplied it. */
export type Sql = SqliteRemoteDatabase & { cache: RowCache };

/** What a write changed, so that only the queries on that topic run again. */
export type ChangeTopic = 'records' | 'drafts' | 'stock';

/** The mutex's default priority is 0. */
const LOW_PRIORITY = -1;

/** The SQLite database of one account. A mutex keeps other statements out of an open transaction. */
export class LocalDatabase {
  readonly changes = new Emitter<ChangeTopic>();
  private readonly mutex = new Mutex();
  private readonly sql: Sql;

  private constructor(private readonly connection: SqliteConnection) {
    const queryBuilder = drizzle(
      async (statement, parameters: SqliteValue[]) => ({
        rows: await connection.query(statement, parameters),
      }),
      // The proxy driver reads `casing` only from its third parameter.
      undefined,
      { casing: 'snake_case' },
    );
    this.sql = Object.assign(queryBuilder, { cache: new RowCache() });
  }

  static async open(connection: SqliteConnection): Promise<LocalDatabase> {
    await connection.execute('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
    await migrateDatabase(connection);
    return new LocalDatabase(connection);
  }

  read<Result>(query: (sql: Sql) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(() => query(this.sql));
  }

  /** Runs `update` in one transaction, then notifies the subscribers of `topic`. */
  write<Result>(topic: ChangeTopic, update: (sql: Sql) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(() => this.commitAndNotify(topic, update));
  }

  /** As `write`, but every waiting `read` and `write` runs first, so that it delays no screen. */
  writeAtLowPriority<Result>(topic: ChangeTopic, update: (sql: Sql) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(() => this.commitAndNotify(topic, update), LOW_PRIORITY);
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(() => this.connection.close(), LOW_PRIORITY);
  }

  private async commitAndNotify<Result>(
    topic: ChangeTopic,
    update: (sql: Sql) => Promise<Result>,
  ): Promise<Result> {
    const result = await runTransaction(this.connection, () => update(this.sql)).catch((error) => {
      // The cache holds the changes that were rolled back.
      this.sql.cache = new RowCache();
      throw error;
    });
    // The mutex is still held, so the reads that subscribers start precede a waiting write of low priority.
    this.changes.emit(topic);
    return result;
  }
}
