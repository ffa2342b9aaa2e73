import { randomUUID } from 'node:crypto';
import { LocalDatabase } from '@/database/LocalDatabase';
import { saveUnsentChange } from '@/database/queueQueries';
import { buildStorageKey } from '@/services/session/accountStorage';

/** Kills the app of `renderApp`, stores `changes` for `user` in order, and launches it again. */
export async function restartWithUnsentChanges(app, user, changes) {
  const { apiUrl, openSqliteConnection } = app.services;
  app.disk.killConnections();
  const database = await LocalDatabase.open(
    await openSqliteConnection(`${buildStorageKey(apiUrl, user.id)}.db`),
  );
  await database.write('records', async (sql) => {
    for (const [index, change] of changes.entries()) {
      await saveUnsentChange(sql, {
        sequenceNumber: index + 1,
        id: randomUUID(),
        idempotencyKey: randomUUID(),
        recordType: 'task',
        payload: {},
        payloadVersion: 1,
        state: 'pending',
        createdAt: new Date().toISOString(),
        ...change,
      });
    }
  });
  app.restart();
}
