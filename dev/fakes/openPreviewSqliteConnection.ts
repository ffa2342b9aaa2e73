import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import type { SqliteConnection } from '@/database/SqliteConnection';
import { openExpoSqliteConnection } from '@/services/platform/openExpoSqliteConnection';
import { STARTUP_SQL_KEY } from './previewControls';

export async function openPreviewSqliteConnection(databaseName: string): Promise<SqliteConnection> {
  // The WebAssembly build limits a path to 64 characters.
  const fileName = await digestStringAsync(CryptoDigestAlgorithm.SHA1, databaseName);
  const connection = await openExpoSqliteConnection(fileName);

  const startupSql = localStorage.getItem(STARTUP_SQL_KEY);
  localStorage.removeItem(STARTUP_SQL_KEY);
  if (startupSql) await connection.execute(startupSql);
  return connection;
}
