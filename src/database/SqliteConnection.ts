export type SqliteValue = string | number | null;

export interface SqliteConnection {
  /** Runs one or more statements that take no parameter. */
  execute(statements: string): Promise<void>;
  /** Runs one statement and returns its rows as positional arrays. */
  query(statement: string, parameters: SqliteValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

export async function runTransaction<Result>(
  connection: SqliteConnection,
  update: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await update();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL the transaction is already rolled back, and this ROLLBACK fails.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
