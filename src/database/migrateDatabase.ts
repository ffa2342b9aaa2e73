import generatedMigrations from './migrations/migrations';
import { runTransaction, type SqliteConnection } from './SqliteConnection';

/** Applies each pending migration in its own transaction. `user_version` counts the applied ones. */
export async function migrateDatabase(connection: SqliteConnection): Promise<void> {
  const [versionRow] = await connection.query('PRAGMA user_version', []);
  const appliedCount = Number(versionRow?.[0]);

  for (const [index, statements] of Object.values(generatedMigrations.migrations).entries()) {
    if (index < appliedCount) continue;
    await runTransaction(connection, () =>
      connection.execute(`${statements};\nPRAGMA user_version = ${index + 1}`),
    );
  }
}
