import { saveDraft } from '@/database/draftQueries';
import { insertProcess } from '@/database/queueQueries';
import { isWaiting } from '@/services/queue/queueRules';
import {
  app,
  COMPLETION,
  createFailedNote,
  enqueueNotesOffline,
  listAppliedNotes,
  listStates,
  setUpApp,
  updateField,
} from './support/fixtures';

setUpApp();

function insertForeignProcess(values) {
  const process = {
    id: 'foreign',
    idempotencyKey: 'foreign',
    kind: 'task_note',
    payloadVersion: 1,
    payload: { text: 'typed' },
  };
  return app.account.database.write('records', (sql) =>
    insertProcess(sql, {
      ...process,
      recordType: 'task',
      recordId: 'task-1',
      state: 'pending',
      createdAt: new Date().toISOString(),
      ...values,
    }),
  );
}

describe('one action is one process', () => {
  it('sends the fields, devices and note of Complete in one request', async () => {
    const note = { id: 'note-1', body: 'Done.' };
    const fields = { resolution: 'Spliced' };

    await app.enqueueProcess('task_complete', 'task-1', {
      fields,
      baseFields: {},
      devices: [{ identifiers: ['HWTC1A2B3C4D'] }],
      note,
    });

    expect(app.network.listRequests('write')).toMatchObject([
      { path: '/tasks/task-1/complete', body: { fields, deviceIdentifiers: [['HWTC1A2B3C4D']], note } },
    ]);
  });

  it.each([
    ['Complete', 'task_complete', COMPLETION],
    ["Can't finish", 'task_escalation', { ticketId: 'ticket-1', reason: 'no_access', notes: [] }],
  ])('enqueues one process for a double tap on %s', async (_label, kind, payload) => {
    app.goOffline();

    const results = await Promise.all([
      app.enqueueProcess(kind, 'task-1', payload),
      app.enqueueProcess(kind, 'task-1', payload),
    ]);

    expect(results).toEqual(['enqueued', 'duplicate']);
    expect(await listStates()).toEqual(['pending']);
  });

  it('deletes the form draft with the enqueue', async () => {
    await app.account.database.write('drafts', (sql) =>
      saveDraft(sql, { recordId: 'task-1', formName: 'note' }, { body: 'typed' }),
    );

    await app.enqueueProcess('task_note', 'task-1', { id: 'note-1', body: 'typed' }, { formName: 'note' });

    expect(await app.findDraft('task-1', 'note')).toBeNull();
  });

  it('deletes the drafts of the other forms that held the input', async () => {
    await app.account.database.write('drafts', (sql) =>
      saveDraft(sql, { recordId: 'task-1', formName: 'escalation' }, { reason: null, note: 'typed' }),
    );

    await app.enqueueProcess(
      'task_note',
      'task-1',
      { id: 'note-1', body: 'typed' },
      { otherFormNames: ['escalation'] },
    );

    expect(await app.findDraft('task-1', 'escalation')).toBeNull();
  });
});

describe('a record view', () => {
  it('shows pending processes in sequence', async () => {
    app.goOffline();

    await updateField('task-1', 'first');
    await updateField('task-1', 'second', 'first');

    expect((await app.findView('task-1')).record.fields).toEqual({ resolution: 'second' });
  });

  it('shows a note once when a sync has delivered it and its process still waits', async () => {
    app.network.planFaults('write', 'gateway_timeout');
    await app.addNote('task-1', 'note 1');

    await app.account.synchronizer.syncRecords();

    expect(await app.findView('task-1')).toMatchObject({
      record: { version: 1, notes: [{ body: 'note 1' }] },
      unsentChanges: [{ state: 'pending' }],
    });
  });
});

it('counts running and pending processes as waiting, and not failed ones', async () => {
  await createFailedNote();
  app.network.planFaults('write', 'stall');
  await app.addNote('task-2', 'note 2');
  await app.addNote('task-3', 'note 3');

  const waitingChanges = (await app.listChanges()).filter(isWaiting);

  expect(waitingChanges.map((change) => change.state)).toEqual(['running', 'pending']);
});

describe('a process from another app version', () => {
  it.each([{ kind: 'future_kind' }, { payloadVersion: 99 }])(
    'is kept and not sent, with %j',
    async (values) => {
      await insertForeignProcess(values);

      await app.launchApp();

      expect(await app.listChanges()).toMatchObject([{ ...values, payload: { text: 'typed' } }]);
      expect(app.network.listRequests('write')).toEqual([]);
    },
  );

  it('does not stop the processes of other records', async () => {
    await insertForeignProcess({ kind: 'future_kind' });

    await app.addNote('task-2', 'note 1');

    expect(listAppliedNotes()).toEqual(['note 1']);
  });

  it('does not stop an earlier process of its record', async () => {
    await enqueueNotesOffline(['task-1']);
    await insertForeignProcess({ kind: 'future_kind' });

    await app.goOnline();

    expect(listAppliedNotes()).toEqual(['note 1']);
  });
});
