import { openDatabaseAsync } from 'expo-sqlite';
import type { SqliteConnection } from '@/database/SqliteConnection';

export async function openExpoSqliteConnection(databaseName: string): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(databaseName, { useNewConnection: true });
  return {
    execute: (statements) => database.execAsync(statements),
    async query(source, parameters) {
      const statement = await database.prepareAsync(source);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}
