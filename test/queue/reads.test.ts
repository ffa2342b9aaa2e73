import { saveDraft } from '@/database/draftQueries';
import {
  app,
  createFailedNote,
  createUnconfirmedNote,
  enqueueNotesOffline,
  setUpApp,
  updateField,
} from './support/fixtures';
import { waitUntilIdle } from './support/Simulation';

setUpApp();

describe('a read that overlaps a send', () => {
  async function startHeldSync() {
    app.network.planFaults('sync', 'held_response');
    void app.account.synchronizer.syncRecords();
    await waitUntilIdle();
  }

  async function releaseResponses() {
    app.network.releaseResponses();
    await waitUntilIdle();
  }

  it('does not overwrite the saved change', async () => {
    await startHeldSync();
    await updateField('task-1', 'Spliced');

    await releaseResponses();

    expect((await app.findView('task-1')).record.fields).toEqual({ resolution: 'Spliced' });
  });

  it('is fetched again', async () => {
    await startHeldSync();
    await updateField('task-1', 'Spliced');
    app.server.updateTask('task-2', { instructions: 'Call first.' });

    await releaseResponses();

    expect((await app.findView('task-2')).record.instructions).toBe('Call first.');
  });

  it('does not overwrite the result of an outcome lookup', async () => {
    await createUnconfirmedNote('late_request');
    app.network.clearFaults();
    await startHeldSync();
    app.network.deliverLateRequests();
    await app.account.processor.drainQueue();

    await releaseResponses();

    expect((await app.findView('task-1')).record.notes).toHaveLength(1);
  });
});

describe('a sync', () => {
  async function syncAfterReassignment() {
    app.server.updateTask('task-1', { assigneeId: 'ana' });
    app.network.clearFaults();
    await app.account.synchronizer.syncRecords();
  }

  it('runs while the queue is not empty', async () => {
    await createFailedNote();
    app.server.addTask('new-task');

    await app.goOnline();

    expect(await app.findView('new-task')).not.toBeNull();
  });

  it('that starts while the queue is being sent is fetched once, after the last send', async () => {
    await enqueueNotesOffline(['task-1', 'task-2', 'task-3']);
    app.network.clearFaults();
    app.network.clearRequests();
    app.network.planFaults('write', 'held_response');
    void app.account.processor.drainQueue();
    await waitUntilIdle();

    void app.account.synchronizer.syncRecords();
    await waitUntilIdle();
    app.network.releaseResponses();
    await waitUntilIdle();

    const paths = app.network.listRequests('write', 'sync').map(({ path }) => path);
    expect(paths).toEqual(['/notes', '/notes', '/notes', '/sync']);
  });

  it('evicts a task that left the offline data', async () => {
    await syncAfterReassignment();

    expect(await app.findView('task-1')).toBeNull();
  });

  it.each([
    ['a pending process', () => enqueueNotesOffline(['task-1'])],
    ['a failed process', createFailedNote],
    ['an unconfirmed change', () => createUnconfirmedNote('lost_request')],
    [
      'a form draft',
      () =>
        app.account.database.write('drafts', (sql) =>
          saveDraft(sql, { recordId: 'task-1', formName: 'note' }, { body: 'typed' }),
        ),
    ],
  ])('keeps a task that has %s', async (_label, createInput) => {
    await createInput();

    await syncAfterReassignment();

    expect(await app.findView('task-1')).not.toBeNull();
  });
});
