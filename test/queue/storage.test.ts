import { saveDraft } from '@/database/draftQueries';
import generatedMigrations from '@/database/migrations/migrations';
import { app, enqueueNotesOffline, listAppliedNotes, listStates, setUpApp } from './support/fixtures';
import { advanceTime, RETRY_INTERVAL_MS, waitUntilIdle } from './support/Simulation';

/** Longer than a SQLite page, so that storing it needs new pages. */
const LONG_TEXT = 'a'.repeat(10_000);

setUpApp();

async function queryValue(statement: string) {
  const [database] = app.disk.databases.values();
  return (await database.query(statement, []))[0][0];
}

describe('a full disk', () => {
  it('fails the enqueue, sends nothing and keeps the draft', async () => {
    await app.account.database.write('drafts', (sql) =>
      saveDraft(sql, { recordId: 'task-1', formName: 'note' }, { body: 'typed' }),
    );
    await app.disk.setFull(true);

    const result = app.enqueueProcess(
      'task_note',
      'task-1',
      { id: 'note-1', body: LONG_TEXT },
      { formName: 'note' },
    );

    await expect(result).rejects.toMatchObject({ cause: { code: 'SQLITE_FULL' } });
    expect(await listStates()).toEqual([]);
    expect(await app.findDraft('task-1', 'note')).toEqual({ body: 'typed' });
  });

  it('keeps the previous draft when a longer one does not fit', async () => {
    const storeDraft = (body) =>
      app.account.database.write('drafts', (sql) =>
        saveDraft(sql, { recordId: 'task-1', formName: 'note' }, { body }),
      );
    await storeDraft('typed');
    await app.disk.setFull(true);

    await expect(storeDraft(LONG_TEXT)).rejects.toMatchObject({ cause: { code: 'SQLITE_FULL' } });

    expect(await app.findDraft('task-1', 'note')).toEqual({ body: 'typed' });
  });

  it('keeps the stored tasks and reports the failed sync', async () => {
    app.server.updateTask('task-1', { instructions: LONG_TEXT });
    await app.disk.setFull(true);

    await app.goOnline();

    expect(app.account.hasRefreshFailed.getValue()).toBe(true);
    expect(await app.findView('task-1')).toMatchObject({ record: { version: 0 } });
  });

  describe('while a response is stored', () => {
    beforeEach(async () => {
      app.network.planFaults('write', 'held_response');
      await app.addNote('task-1', LONG_TEXT);
      await app.disk.setFull(true);
      app.network.releaseResponses();
      await waitUntilIdle();
    });

    it('keeps the process', async () => {
      expect(await app.listChanges()).toMatchObject([{ payload: { body: LONG_TEXT } }]);
    });

    it('applies the write once after space is freed', async () => {
      await app.disk.setFull(false);

      await advanceTime(RETRY_INTERVAL_MS);

      expect(listAppliedNotes()).toEqual([LONG_TEXT]);
      expect(await listStates()).toEqual([]);
    });
  });
});

describe('an upgrade', () => {
  const releasedMigrations = generatedMigrations.migrations;

  async function upgradeApp(migration: string) {
    generatedMigrations.migrations = { ...releasedMigrations, next: migration };
    await app.launchApp();
  }

  afterEach(() => {
    generatedMigrations.migrations = releasedMigrations;
  });

  it('sends the processes that were pending', async () => {
    await enqueueNotesOffline(['task-1', 'task-2']);
    app.network.clearFaults();

    await upgradeApp('ALTER TABLE queued_processes ADD COLUMN priority integer');

    expect(listAppliedNotes()).toEqual(['note 1', 'note 2']);
  });

  it('applies a migration once', async () => {
    await upgradeApp('CREATE TABLE runs (id integer); INSERT INTO runs VALUES (1)');

    await app.launchApp();

    expect(app.sessionState.status).toBe('signed_in');
    expect(await queryValue('SELECT count(*) FROM runs')).toBe(1);
  });

  it('rolls a failed migration back whole', async () => {
    await enqueueNotesOffline(['task-1']);

    await upgradeApp('DELETE FROM queued_processes; DROP TABLE missing_table');

    expect(app.sessionState.status).toBe('restore_failed');
    expect(await queryValue('SELECT count(*) FROM queued_processes')).toBe(1);
    expect(await queryValue('PRAGMA user_version')).toBe(Object.keys(releasedMigrations).length);
  });
});
