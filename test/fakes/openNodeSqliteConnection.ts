import Database from 'better-sqlite3';
import type { SqliteConnection } from '@/database/SqliteConnection';

export function openNodeSqliteConnection(filePath = ':memory:'): SqliteConnection {
  const database = new Database(filePath);
  return {
    execute: async (statements) => void database.exec(statements),
    async query(source, parameters) {
      const statement = database.prepare(source);
      if (statement.reader) return statement.raw().all(parameters) as unknown[][];
      statement.run(parameters);
      return [];
    },
    close: async () => void database.close(),
  };
}
