import { ConnectivityError } from '@/services/api/errors';
import {
  app,
  createUnconfirmedNote,
  enqueueNotesOffline,
  getFirstChange,
  listAppliedNotes,
  listEventTypes,
  listStates,
  rejectNextWrites,
  runAction,
  setUpApp,
  TASK_IDS,
  updateField,
} from './support/fixtures';
import { advanceTime, RETRY_INTERVAL_MS, SEND_TIMEOUT_MS } from './support/Simulation';

setUpApp();

describe('a connectivity failure', () => {
  async function timeOutFirstOfFive() {
    await enqueueNotesOffline(TASK_IDS);
    app.network.planFaults('write', 'stall');
    await app.goOnline();
    app.goOffline();
    await advanceTime(SEND_TIMEOUT_MS);
  }

  it('removes only the first of 5 processes', async () => {
    await timeOutFirstOfFive();

    expect(await listStates()).toEqual(['unconfirmed', 'pending', 'pending', 'pending', 'pending']);
    expect(listEventTypes()).toEqual(['unconfirmed']);
  });

  it('keeps the input and the key across a restart', async () => {
    await timeOutFirstOfFive();
    const [{ idempotencyKey }] = app.network.listRequests('write');

    await app.launchApp();

    expect(await getFirstChange()).toMatchObject({
      state: 'unconfirmed',
      idempotencyKey,
      attempts: 0,
      payload: { body: 'note 1' },
    });
  });

  it('lets other records continue after the next health check', async () => {
    await timeOutFirstOfFive();
    app.network.clearFaults();

    await advanceTime(RETRY_INTERVAL_MS);

    expect(listAppliedNotes()).toEqual(['note 2', 'note 3', 'note 4', 'note 5']);
  });

  it('rolls the change back', async () => {
    await createUnconfirmedNote('lost_request');

    expect(await app.findView('task-1')).toMatchObject({
      record: { notes: [] },
      blockingChange: { state: 'unconfirmed' },
    });
  });

  it('blocks a retyped note', async () => {
    await createUnconfirmedNote('lost_response');

    expect(await app.addNote('task-1', 'note 1')).toBe('blocked');
  });
});

describe('Redo', () => {
  it('enqueues the change offline with the same key and sequence number', async () => {
    const change = await createUnconfirmedNote('lost_request');

    await runAction(app.account.queue.redoChange(change));

    expect(await app.listChanges()).toEqual([{ ...change, state: 'pending', errorClass: null }]);
  });

  it.each(['lost_request', 'lost_response', 'late_request'] as const)(
    'applies the write once after a %s',
    async (fault) => {
      await app.account.queue.redoChange(await createUnconfirmedNote(fault));

      await app.goOnline();
      app.network.deliverLateRequests();

      expect(listAppliedNotes()).toEqual(['note 1']);
      expect(await listStates()).toEqual([]);
    },
  );
});

describe('the outcome lookup', () => {
  it('shows a committed change and reports it as saved', async () => {
    await createUnconfirmedNote('lost_response');

    await app.goOnline();

    expect(await app.findView('task-1')).toMatchObject({
      record: { notes: [{ body: 'note 1' }] },
      unsentChanges: [],
    });
    expect(listEventTypes()).toEqual(['unconfirmed', 'saved']);
  });

  it('fails a change that the server rejected', async () => {
    rejectNextWrites();
    await createUnconfirmedNote('lost_response');

    await app.goOnline();

    expect(await app.listChanges()).toMatchObject([{ state: 'failed', attempts: 1 }]);
  });

  it('changes nothing for an unknown key', async () => {
    const change = await createUnconfirmedNote('lost_request');

    await app.goOnline();

    expect(await app.listChanges()).toEqual([change]);
  });

  it('keeps a change whose values the server has from another user', async () => {
    app.network.planFaults('write', 'lost_request');
    await updateField('task-1', 'Spliced');
    app.server.updateTask('task-1', { fields: { resolution: 'Spliced' } });

    await app.goOnline();

    expect(await listStates()).toEqual(['unconfirmed']);
  });

  it('sends no process after a lookup that got no answer', async () => {
    await createUnconfirmedNote('lost_request');
    await app.addNote('task-2', 'note 2');
    app.network.planFaults('outcome', 'lost_request');
    app.network.planFaults('write', 'lost_request');

    await app.goOnline();

    expect(await listStates()).toEqual(['unconfirmed', 'pending']);
  });

  it('restarts on foreground without waiting for its timeout', async () => {
    await createUnconfirmedNote('lost_response');
    app.network.planFaults('outcome', 'stall');
    await app.goOnline();
    app.account.handleBackground();

    app.account.handleForeground();
    await advanceTime(0);

    expect(await listStates()).toEqual([]);
  });
});

describe('Dismiss', () => {
  async function dismissOnline(change) {
    app.network.clearFaults();
    await app.account.processor.dismissChange(change);
  }

  it('needs a connection', async () => {
    const change = await createUnconfirmedNote('lost_request');

    await expect(app.account.processor.dismissChange(change)).rejects.toThrow(ConnectivityError);

    expect(await app.listChanges()).toEqual([change]);
  });

  it('returns the input to the form draft', async () => {
    await dismissOnline(await createUnconfirmedNote('lost_request'));

    expect(await listStates()).toEqual([]);
    expect(await app.findDraft('task-1', 'note')).toEqual({ body: 'note 1' });
  });

  it('keeps a late request from applying', async () => {
    await dismissOnline(await createUnconfirmedNote('late_request'));

    app.network.deliverLateRequests();

    expect(listAppliedNotes()).toEqual([]);
  });

  it('reports a committed change as saved, and restores no draft', async () => {
    await dismissOnline(await createUnconfirmedNote('lost_response'));

    expect(listEventTypes()).toEqual(['unconfirmed', 'saved']);
    expect(await app.findDraft('task-1', 'note')).toBeNull();
  });
});
