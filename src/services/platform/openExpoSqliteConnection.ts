import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { SqliteConnection } from '@/database/SqliteConnection';

const MAX_PREPARED_STATEMENT_COUNT = 50;

/** Statements are reused, because preparing and finalizing each cost a call to SQLite's thread. Run one at a time. */
export async function openExpoSqliteConnection(databaseName: string): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(databaseName, { useNewConnection: true });
  /** By source, least recently used first. */
  const statements = new Map<string, SQLiteStatement>();

  async function finalizeOldStatements(retainedCount: number): Promise<void> {
    for (const [source, statement] of statements) {
      if (statements.size <= retainedCount) return;
      statements.delete(source);
      await statement.finalizeAsync();
    }
  }

  return {
    execute: (sources) => database.execAsync(sources),
    async query(source, parameters) {
      await finalizeOldStatements(MAX_PREPARED_STATEMENT_COUNT);
      const statement = statements.get(source) ?? (await database.prepareAsync(source));
      statements.delete(source);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
        const rows = await result.getAllAsync();
        statements.set(source, statement);
        return rows;
      } catch (error) {
        // Finalizing a failed statement reports its error again.
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
    },
    async close() {
      await finalizeOldStatements(0);
      await database.closeAsync();
    },
  };
}
