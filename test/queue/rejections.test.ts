import {
  app,
  COMPLETION,
  createFailedNote,
  enqueueNotesOffline,
  getFirstChange,
  listAppliedNotes,
  listStates,
  rejectNextWrites,
  runAction,
  setUpApp,
  updateField,
} from './support/fixtures';
import { buildProblem } from './support/buildProblem';

setUpApp();

async function retryFirstChange() {
  await runAction(app.account.queue.retryProcess(await getFirstChange()));
}

async function discardFirstChange() {
  await runAction(app.account.queue.discardProcess(await getFirstChange()));
}

describe('a rejection', () => {
  it.each([
    [409, 'task_completed', 'conflict'],
    [422, 'validation_failed', 'validation'],
    [403, 'task_not_assigned', 'validation'],
    [500, 'write_failed', 'validation'],
  ] as const)('with %i %s fails the process and counts one attempt', async (status, code, errorClass) => {
    app.server.forcedRejections.push(buildProblem(status, code));

    await app.addNote('task-1', 'note 1');

    expect(await app.listChanges()).toMatchObject([
      { state: 'failed', attempts: 1, errorClass, lastError: { code } },
    ]);
  });

  it('shows the record as the server holds it', async () => {
    app.server.updateTask('task-1', { fields: { resolution: 'office' } });

    await updateField('task-1', 'mine');

    expect((await app.findView('task-1')).record.fields).toEqual({ resolution: 'office' });
  });

  it('blocks new writes to the record', async () => {
    await createFailedNote();

    expect(await app.addNote('task-1', 'note 2')).toBe('blocked');
  });

  it('holds the later processes of the record, and no others', async () => {
    await enqueueNotesOffline(['task-1', 'task-1', 'task-2']);
    rejectNextWrites();

    await app.goOnline();

    expect(listAppliedNotes()).toEqual(['note 3']);
    expect(await listStates()).toEqual(['failed', 'pending']);
  });
});

describe('Retry and Edit', () => {
  it('uses a new key and keeps the sequence number', async () => {
    const failed = await createFailedNote();
    app.goOffline();

    await retryFirstChange();

    const retried = await getFirstChange();
    expect(retried).toMatchObject({ state: 'pending', sequenceNumber: failed.sequenceNumber });
    expect(retried.idempotencyKey).not.toBe(failed.idempotencyKey);
  });

  it("takes the server's value as its base after a field conflict", async () => {
    app.server.updateTask('task-1', { fields: { resolution: 'office' } });
    await updateField('task-1', 'mine');

    await retryFirstChange();

    expect(app.server.tasks.get('task-1').fields).toEqual({ resolution: 'mine' });
  });

  it('sends the edited input before the later processes', async () => {
    await enqueueNotesOffline(['task-1', 'task-1']);
    rejectNextWrites();
    await app.goOnline();

    await runAction(
      app.account.queue.resendProcess(await getFirstChange(), { id: 'note-1', body: 'edited' }),
    );

    expect(listAppliedNotes()).toEqual(['edited', 'note 2']);
  });

  it('makes one attempt for a double tap', async () => {
    const failed = await createFailedNote();
    rejectNextWrites(2);

    await runAction(app.account.queue.retryProcess(failed));
    await runAction(app.account.queue.retryProcess(failed));

    expect(await app.listChanges()).toMatchObject([{ attempts: 2 }]);
  });

  it('stops after three attempts and keeps the input', async () => {
    await createFailedNote();
    rejectNextWrites(2);
    await retryFirstChange();
    await retryFirstChange();

    await retryFirstChange();

    expect(await app.listChanges()).toMatchObject([
      { state: 'failed', attempts: 3, payload: { body: 'note 1' } },
    ]);
  });
});

describe('Discard', () => {
  it('returns the input to the form draft', async () => {
    await createFailedNote();

    await discardFirstChange();

    expect(await listStates()).toEqual([]);
    expect(await app.findDraft('task-1', 'note')).toEqual({ body: 'note 1' });
  });

  it('does nothing to a pending process', async () => {
    await enqueueNotesOffline(['task-1']);

    await discardFirstChange();

    expect(await listStates()).toEqual(['pending']);
  });

  it('of a Start also discards Complete, and sends the note between them', async () => {
    app.goOffline();
    await app.enqueueProcess('task_start', 'open-task');
    await app.addNote('open-task', 'note 1');
    await app.enqueueProcess('task_complete', 'open-task', {
      ...COMPLETION,
      note: { id: 'last', body: 'Done.' },
    });
    rejectNextWrites();
    await app.goOnline();

    await discardFirstChange();

    expect(app.server.writeLog.map(({ path }) => path)).toEqual(['/tasks/open-task/start', '/notes']);
    expect(await app.findDraft('open-task', 'task')).toMatchObject({ note: 'Done.' });
  });

  it('of two updates to one field leaves the newer value in the draft', async () => {
    app.goOffline();
    await updateField('task-1', 'older');
    await updateField('task-1', 'newer', 'older');
    rejectNextWrites();
    await app.goOnline();

    await discardFirstChange();

    expect(await app.findDraft('task-1', 'task')).toMatchObject({
      fields: { resolution: 'newer' },
      baseFields: { resolution: '' },
    });
  });

  it('of two ONT swaps leaves the devices of one in the draft, and the serials of the other in its note', async () => {
    app.goOffline();
    for (const id of ['1', '2']) {
      const devices = { oldDevice: { id, serial: `OLD${id}` }, newDevice: { identifiers: [`NEW${id}`] } };
      await app.enqueueProcess('ont_swap', 'task-1', { id, ...devices });
    }
    rejectNextWrites(2);
    await app.goOnline();

    await discardFirstChange();
    await discardFirstChange();

    expect(await app.findDraft('task-1', 'ontSwap')).toMatchObject({
      oldDevice: { serial: 'OLD1' },
      newDevice: { identifiers: ['NEW1'] },
      note: expect.stringMatching(/OLD2\n.*NEW2/),
    });
  });
});

it('sends the work on a cancelled task to the office as one ticket', async () => {
  app.goOffline();
  await updateField('task-1', 'Spliced');
  await app.enqueueProcess('task_complete', 'task-1', { ...COMPLETION, note: { id: 'last', body: 'Done.' } });
  app.server.updateTask('task-1', { cancelledAt: new Date().toISOString() });
  await app.goOnline();

  await runAction(app.account.queue.sendToOffice(await getFirstChange()));

  expect(await listStates()).toEqual([]);
  expect(app.server.appliedWrites).toMatchObject([
    { body: { reason: 'unsent_work', notes: [{ body: expect.stringMatching(/Spliced[^]*Done\./) }] } },
  ]);
});
