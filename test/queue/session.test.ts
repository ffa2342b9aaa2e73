import { saveDraft } from '@/database/draftQueries';
import { readStorageItem, writeStorageItem } from '@/services/session/accountStorage';
import {
  app,
  createUnconfirmedNote,
  enqueueNotesOffline,
  listAppliedNotes,
  listStates,
  runAction,
  setUpApp,
} from './support/fixtures';
import { buildProblem } from './support/buildProblem';
import { buildProblemResponse } from './support/ServerModel';
import { waitUntilIdle } from './support/Simulation';

const SESSION_DURATION_MS = 12 * 60 * 60 * 1000;

setUpApp();

/** Signs in without a request, so that the phone can stay offline. */
function startSession(userId: string) {
  return runAction(app.sessionManager.startSession(app.server.createSession(userId)));
}

describe('a launch', () => {
  it('shows the stored tasks with no network', async () => {
    app.goOffline();

    await app.launchApp();

    expect(await app.findView('task-1')).toMatchObject({ record: { id: 'task-1' } });
  });

  it('after 12 hours returns to Sign-in, offline too', async () => {
    app.goOffline();
    jest.setSystemTime(Date.now() + SESSION_DURATION_MS);

    await app.launchApp();

    expect(app.sessionState).toEqual({ status: 'signed_out', expiredEmail: 'sam@example.com' });
  });

  it('is signed out when the keychain outlived the database', async () => {
    await app.disk.close();
    app.disk.databases.clear();

    await app.launchApp();

    expect(app.sessionState).toEqual({ status: 'signed_out' });
  });

  it('reports a keychain that cannot be read', async () => {
    app.secureStorage.getItem = () => Promise.reject(new Error('The keychain is locked.'));

    await app.launchApp();

    expect(app.sessionState).toEqual({ status: 'restore_failed' });
  });
});

describe('a renewal', () => {
  it('keeps the open account', async () => {
    const { account } = app;

    await app.signIn();

    expect(app.account).toBe(account);
  });

  it('replaces the token on the phone and on the server', async () => {
    await app.signIn();

    await app.addNote('task-1', 'note 1');

    expect([...app.server.userIdsByToken.keys()]).toEqual(['token-2']);
    expect(app.server.appliedWrites).toMatchObject([{ token: 'token-2' }]);
  });

  it('survives a late 401 for the previous token', async () => {
    await app.signIn();

    await app.sessionManager.expireSession('token-1');

    expect(app.sessionState.status).toBe('signed_in');
  });

  it('with a wrong password keeps the session', async () => {
    app.network.planFaults('other', buildProblemResponse(buildProblem(401, 'invalid_credentials')));

    await expect(app.signIn()).rejects.toThrow('invalid_credentials');

    expect(app.sessionState.status).toBe('signed_in');
  });
});

describe('a sign-out', () => {
  it('removes the token from the phone and revokes it', async () => {
    await runAction(app.sessionManager.signOut());

    expect(await app.secureStorage.getItem('session')).toBeNull();
    expect(app.server.userIdsByToken.size).toBe(0);
  });

  it('keeps processes, unconfirmed changes and drafts', async () => {
    await createUnconfirmedNote('lost_request');
    await app.addNote('task-2', 'note 2');
    await app.account.database.write('drafts', (sql) =>
      saveDraft(sql, { recordId: 'task-3', formName: 'note' }, { body: 'typed' }),
    );

    await app.sessionManager.signOut();
    await startSession('sam');

    expect(await listStates()).toEqual(['unconfirmed', 'pending']);
    expect(await app.findDraft('task-3', 'note')).toEqual({ body: 'typed' });
  });

  it('removes the cached tasks, although a sync was open', async () => {
    app.network.planFaults('sync', 'held_response');
    await app.goOnline();
    app.goOffline();

    await app.sessionManager.signOut();
    app.network.releaseResponses();
    await waitUntilIdle();
    await startSession('sam');

    expect(await app.findView('task-1')).toBeNull();
  });

  it.each([
    ['cache', null],
    ['preference', 'value'],
  ] as const)('leaves a stored %s item as %p', async (area, expectedValue) => {
    const { storageKey } = app.account;
    await writeStorageItem(storageKey, { area, name: 'item' }, 'value');

    await app.sessionManager.signOut();

    expect(await readStorageItem(storageKey, { area, name: 'item' })).toBe(expectedValue);
  });

  it('leaves an open send pending', async () => {
    app.network.planFaults('write', 'stall');
    await app.addNote('task-1', 'note 1');
    app.goOffline();

    await app.sessionManager.signOut();
    await startSession('sam');

    expect(await listStates()).toEqual(['pending']);
  });
});

describe('two changes that a signed-out user left', () => {
  beforeEach(async () => {
    await enqueueNotesOffline(['task-1', 'task-2']);
    await app.sessionManager.signOut();
    app.network.clearFaults();
  });

  it('are neither seen nor sent by another user', async () => {
    await app.signIn('ana');

    expect(await listStates()).toEqual([]);
    expect(await app.findView('task-1')).toBeNull();
    expect(listAppliedNotes()).toEqual([]);
  });

  it('are sent when their author returns', async () => {
    await app.signIn('ana');
    await app.sessionManager.signOut();

    await app.signIn('sam');

    expect(app.server.appliedWrites).toMatchObject([{ userId: 'sam' }, { userId: 'sam' }]);
  });

  it('are not sent to another server', async () => {
    app.apiUrl = 'https://other.demarc.test';
    await app.launchApp();

    await app.signIn('sam');

    expect(listAppliedNotes()).toEqual([]);
  });
});
