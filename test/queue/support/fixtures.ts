import { buildProblem } from './buildProblem';
import { installFakeClock, Simulation, waitUntilIdle } from './Simulation';

export const TASK_IDS = ['task-1', 'task-2', 'task-3', 'task-4', 'task-5'];
export const COMPLETION = { fields: {}, baseFields: {}, devices: [] };

/** The running app of the current test: Sam is signed in and has synced five tasks in progress and `open-task`. */
export let app: Simulation;

export function setUpApp() {
  beforeEach(async () => {
    installFakeClock();
    app = new Simulation();
    for (const taskId of TASK_IDS) app.server.addTask(taskId);
    app.server.addTask('open-task', { status: 'open' });
    await app.launchApp();
    await app.signIn();
    app.network.clearRequests();
  });
  afterEach(() => app.close());
}

export function updateField(taskId: string, value: string, baseValue = '') {
  return app.enqueueProcess('task_update', taskId, {
    fields: { resolution: value },
    baseFields: { resolution: baseValue },
  });
}

export async function enqueueNotesOffline(taskIds: string[]) {
  app.goOffline();
  for (const [index, taskId] of taskIds.entries()) await app.addNote(taskId, `note ${index + 1}`);
}

export function rejectNextWrites(writeCount = 1) {
  app.server.forcedRejections.push(...Array(writeCount).fill(buildProblem(422, 'validation_failed')));
}

export async function createFailedNote() {
  rejectNextWrites();
  await app.addNote('task-1', 'note 1');
  return getFirstChange();
}

/** Leaves the phone offline, so that no lookup settles the change. */
export async function createUnconfirmedNote(fault: 'lost_request' | 'lost_response' | 'late_request') {
  app.network.planFaults('write', fault);
  await app.addNote('task-1', 'note 1');
  app.goOffline();
  return getFirstChange();
}

export async function getFirstChange() {
  return (await app.listChanges())[0];
}

export async function listStates() {
  return (await app.listChanges()).map((change) => change.state);
}

export function listAppliedNotes() {
  return app.server.appliedWrites.map((write) => write.body.body);
}

export function listEventTypes() {
  return app.events.map((event) => event.type);
}

/** Runs a user action, and the sends that it causes. */
export async function runAction(action: Promise<unknown>) {
  await action;
  await waitUntilIdle();
}
