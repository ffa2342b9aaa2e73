import {
  app,
  COMPLETION,
  enqueueNotesOffline,
  listAppliedNotes,
  listEventTypes,
  listStates,
  setUpApp,
} from './support/fixtures';
import { INTERNAL_ERROR, PORTAL_PAGE, RATE_LIMITED } from './support/NetworkModel';
import { advanceTime, RETRY_INTERVAL_MS, SEND_TIMEOUT_MS, waitUntilIdle } from './support/Simulation';

setUpApp();

describe('a 401', () => {
  it('pauses the queue and returns to Sign-in', async () => {
    await enqueueNotesOffline(['task-1', 'task-2']);
    app.server.userIdsByToken.clear();

    await app.goOnline();
    await advanceTime(3 * RETRY_INTERVAL_MS);

    expect(app.sessionState).toEqual({ status: 'signed_out', expiredEmail: 'sam@example.com' });
    expect(app.network.listRequests('write')).toHaveLength(1);
  });

  it('leaves the process pending with its key and no attempt', async () => {
    app.server.userIdsByToken.clear();
    await app.addNote('task-1', 'note 1');
    const [{ idempotencyKey }] = app.network.listRequests('write');
    app.network.planFaults('health', 'stall');

    await app.signIn();

    expect(await app.listChanges()).toMatchObject([{ state: 'pending', attempts: 0, idempotencyKey }]);
  });

  it('after a lost response applies the write once, and later processes follow', async () => {
    await enqueueNotesOffline(['task-1', 'task-1']);
    app.network.planFaults('write', 'lost_response');
    await app.goOnline();
    app.server.userIdsByToken.clear();
    await advanceTime(RETRY_INTERVAL_MS);

    await app.signIn();

    expect(listAppliedNotes()).toEqual(['note 1', 'note 2']);
    expect(await listStates()).toEqual([]);
  });
});

describe('an app kill during a send', () => {
  beforeEach(async () => {
    app.network.planFaults('write', 'held_response');
    await app.addNote('task-1', 'note 1');
  });

  it('returns the process to pending, offline too', async () => {
    app.goOffline();

    await app.launchApp();

    expect(await app.listChanges()).toMatchObject([{ state: 'pending', attempts: 0 }]);
  });

  it('applies the write once', async () => {
    await app.launchApp();

    expect(listAppliedNotes()).toEqual(['note 1']);
    expect(await listStates()).toEqual([]);
  });
});

describe('locking the phone just after Complete', () => {
  beforeEach(async () => {
    app.network.planFaults('write', 'stall');
    await app.enqueueProcess('task_complete', 'task-1', COMPLETION);
    app.account.handleBackground();
  });

  it('rolls nothing back when the send times out', async () => {
    await advanceTime(SEND_TIMEOUT_MS);

    expect(await app.findView('task-1')).toMatchObject({
      record: { status: 'completed' },
      unsentChanges: [{ state: 'pending', attempts: 0 }],
    });
  });

  it('sends the process on foreground', async () => {
    app.account.handleForeground();
    await waitUntilIdle();

    expect(app.server.tasks.get('task-1').status).toBe('completed');
    expect(listEventTypes()).toEqual(['sent']);
  });
});

describe('an answer with no stored outcome', () => {
  it.each([
    ['a 429', RATE_LIMITED],
    ['an unstored 500', INTERNAL_ERROR],
    ["a proxy's 504", 'gateway_timeout' as const],
    ["a proxy's 403", { status: 403, body: 'Forbidden' }],
    ['a portal page', PORTAL_PAGE],
    ['foreign JSON', { status: 200, body: { ok: true } }],
  ])('leaves the process pending: %s', async (_label, fault) => {
    app.network.planFaults('write', fault);

    await app.addNote('task-1', 'note 1');

    expect(await app.listChanges()).toMatchObject([{ state: 'pending', attempts: 0 }]);
  });

  it('is not repeated by the same reconnection', async () => {
    await enqueueNotesOffline(['task-1']);
    app.network.planFaults('write', RATE_LIMITED, RATE_LIMITED, RATE_LIMITED);

    await app.goOnline();

    expect(app.network.listRequests('write')).toHaveLength(1);
  });

  it('makes the process an unconfirmed change the third time in a row', async () => {
    app.network.planFaults('write', RATE_LIMITED, INTERNAL_ERROR, PORTAL_PAGE);
    await app.addNote('task-1', 'note 1');

    await advanceTime(2 * RETRY_INTERVAL_MS);

    expect(await listStates()).toEqual(['unconfirmed']);
    expect(app.network.listRequests('write')).toHaveLength(3);
  });
});
