import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { SqliteConnection } from '@/database/SqliteConnection';
import { openNodeSqliteConnection } from './openNodeSqliteConnection';

/** The SQLite files of one phone, in a temporary directory. */
export class FakeDisk {
  /** While true, every statement that changes a row fails. */
  isFull = false;
  private readonly directory = mkdtempSync(path.join(tmpdir(), 'demarc-'));
  private readonly liveConnections = new Set<SqliteConnection>();

  readonly openSqliteConnection = async (databaseName: string): Promise<SqliteConnection> => {
    const connection = openNodeSqliteConnection(path.join(this.directory, databaseName));
    this.liveConnections.add(connection);
    const runIfLive = <Result>(operation: () => Promise<Result>): Promise<Result> =>
      this.liveConnections.has(connection) ? operation() : new Promise(() => undefined);

    return {
      execute: (statements) => runIfLive(() => connection.execute(statements)),
      query: (statement, parameters) =>
        runIfLive(async () => {
          if (this.isFull && /^\s*(insert|update|delete)/i.test(statement)) {
            throw new Error('database or disk is full');
          }
          return connection.query(statement, parameters);
        }),
      close: connection.close,
    };
  };

  /** As when the process is killed: open transactions roll back, and no later statement ever returns. */
  killConnections(): void {
    for (const connection of this.liveConnections) void connection.close();
    this.liveConnections.clear();
  }

  removeFiles(): void {
    this.killConnections();
    rmSync(this.directory, { recursive: true });
  }
}
