import {
  app,
  enqueueNotesOffline,
  listAppliedNotes,
  listStates,
  setUpApp,
  TASK_IDS,
  updateField,
} from './support/fixtures';
import { PORTAL_PAGE } from './support/NetworkModel';
import { advanceTime, RETRY_INTERVAL_MS, SEND_TIMEOUT_MS, waitUntilIdle } from './support/Simulation';

setUpApp();

describe('the processor', () => {
  it('sends processes in the order of their creation', async () => {
    await enqueueNotesOffline(['task-2', 'task-1', 'task-2']);

    await app.goOnline();

    expect(listAppliedNotes()).toEqual(['note 1', 'note 2', 'note 3']);
  });

  it('sends one process at a time', async () => {
    app.network.planFaults('write', 'held_response');
    await app.addNote('task-1', 'note 1');

    await app.addNote('task-2', 'note 2');
    await app.goOnline();

    expect(app.network.listRequests('write')).toHaveLength(1);
  });

  it('sends a process that was enqueued during a send', async () => {
    app.network.planFaults('write', 'held_response');
    await app.addNote('task-1', 'note 1');
    await app.addNote('task-2', 'note 2');

    app.network.releaseResponses();
    await waitUntilIdle();

    expect(listAppliedNotes()).toEqual(['note 1', 'note 2']);
  });

  it('replaces a successful process with the returned record', async () => {
    await updateField('task-1', 'Spliced');

    expect(await app.findView('task-1')).toMatchObject({
      record: app.server.tasks.get('task-1'),
      unsentChanges: [],
    });
  });

  it('reports the time of the tap, and not of the send', async () => {
    const tapTime = Date.now();
    await enqueueNotesOffline(['task-1']);
    await advanceTime(60_000);

    await app.goOnline();

    expect(app.server.appliedWrites).toMatchObject([{ actionTime: tapTime }]);
  });
});

describe('the health check', () => {
  it.each([
    ['no uplink', 'stall' as const],
    ['a captive portal', PORTAL_PAGE],
    ['another service', { status: 200, body: { service: 'router' } }],
  ])('leaves 5 processes pending with 0 attempts on Wi-Fi with %s', async (_label, fault) => {
    await enqueueNotesOffline(TASK_IDS);
    app.network.constantFault = fault;

    app.account.handleNetworkChange();
    await advanceTime(3 * SEND_TIMEOUT_MS);

    expect(await app.listChanges()).toMatchObject(Array(5).fill({ state: 'pending', attempts: 0 }));
    expect(app.network.listRequests('write')).toEqual([]);
  });

  it('fails after 3 seconds', async () => {
    app.network.planFaults('health', 'stall');
    await app.addNote('task-1', 'note 1');

    await advanceTime(3_000);

    expect(app.account.connection.isOffline.getValue()).toBe(true);
  });

  it('accepts an answer after 9 seconds once a check has failed', async () => {
    await enqueueNotesOffline(['task-1']);
    app.network.planFaults('health', 'held_response');
    await app.goOnline();
    await advanceTime(9_000);

    app.network.releaseResponses();
    await waitUntilIdle();

    expect(listAppliedNotes()).toEqual(['note 1']);
  });

  it('repeats every 10 seconds while a process waits', async () => {
    await enqueueNotesOffline(['task-1']);
    app.network.clearFaults();

    await advanceTime(RETRY_INTERVAL_MS);

    expect(await listStates()).toEqual([]);
  });

  it('restarts on a network change without waiting for its timeout', async () => {
    app.network.constantFault = 'stall';
    await app.addNote('task-1', 'note 1');

    await app.goOnline();

    expect(listAppliedNotes()).toEqual(['note 1']);
  });
});

describe('a reconnection', () => {
  it('makes one health check and one sync', async () => {
    await enqueueNotesOffline(['task-1']);
    app.network.clearRequests();

    await app.goOnline();

    expect(app.network.listRequests('health', 'sync').map(({ path }) => path)).toEqual(['/health', '/sync']);
  });

  it('sends while a sync from the previous network is stalled', async () => {
    app.network.planFaults('sync', 'stall');
    await app.goOnline();
    await enqueueNotesOffline(['task-1']);

    await app.goOnline();

    expect(listAppliedNotes()).toEqual(['note 1']);
  });
});
