import { Mutex } from 'async-mutex';
import { evictUploadedAttachments } from '@/database/attachmentQueries';
import { LocalDatabase } from '@/database/LocalDatabase';
import { evictRecords } from '@/database/recordQueries';
import { clearStock } from '@/database/stockQueries';
import { clearSyncState, findSyncState, saveSyncState } from '@/database/syncStateQueries';
import { ApiClient } from '@/services/api/ApiClient';
import type { PlatformServices } from '@/services/platform/PlatformServices';
import { AttachmentPaths } from '@/services/uploads/AttachmentPaths';
import type { Profile, Schemas } from '@/types/api';
import { RECORD_TYPES } from '@/types/records';
import { Observable } from '@/utils/Observable';
import { Account } from './Account';
import { buildStorageKey, clearCachedItems } from './accountStorage';

const CREDENTIAL_KEY = 'session';
const LOGIN_TIMEOUT_MS = 15_000;

interface Credential {
  apiUrl: string;
  userId: string;
  email: string;
  token: string;
  /** By the phone's clock, so that a wrong clock does not shorten or lengthen the session. */
  expiryTime: number;
}

export type SessionState =
  | { status: 'restoring' }
  | { status: 'restore_failed' }
  | { status: 'signed_out'; expiredEmail?: string }
  | { status: 'signed_in'; account: Account; credential: Credential };

type Dependencies = Pick<
  PlatformServices,
  'apiUrl' | 'generateId' | 'openSqliteConnection' | 'secureStorage' | 'fileStorage' | 'mediaPicker'
>;

/** Owns the session token, and opens and closes the signed-in user's `Account`. */
export class SessionManager {
  readonly state = new Observable<SessionState>({ status: 'restoring' });
  private readonly transitionMutex = new Mutex();

  constructor(private readonly services: Dependencies) {}

  /** Resumes the stored session without any request. */
  restoreSession(): Promise<void> {
    return this.transitionMutex.runExclusive(async () => {
      if (this.state.getValue().status === 'signed_in') return;
      try {
        const json = await this.services.secureStorage.getItem(CREDENTIAL_KEY);
        const credential = json === null ? undefined : (JSON.parse(json) as Credential);
        if (credential?.apiUrl !== this.services.apiUrl) this.state.setValue({ status: 'signed_out' });
        else if (credential.expiryTime <= Date.now())
          this.state.setValue({ status: 'signed_out', expiredEmail: credential.email });
        else await this.openAccount(credential);
      } catch {
        this.state.setValue({ status: 'restore_failed' });
      }
    });
  }

  /** Signs in. For the user who is already signed in, it renews the session and leaves the screens as they are. */
  async signIn(email: string, password: string): Promise<void> {
    const session = await new ApiClient(this.services.apiUrl).request(
      (client) => client.POST('/auth/login', { body: { email, password } }),
      { timeoutMs: LOGIN_TIMEOUT_MS },
    );
    await this.startSession(session);
  }

  startSession({ token, expiresInSeconds, user, tenant }: Schemas['Session']): Promise<void> {
    const { apiUrl, secureStorage } = this.services;
    const credential = {
      apiUrl,
      userId: user.id,
      email: user.email,
      token,
      expiryTime: Date.now() + expiresInSeconds * 1000,
    };

    return this.transitionMutex.runExclusive(async () => {
      const state = this.state.getValue();
      const isRenewal = state.status === 'signed_in' && state.credential.userId === user.id;
      if (!isRenewal) await this.closeAccount({ status: 'restoring' }, { clearsCache: true });
      await secureStorage.setItem(CREDENTIAL_KEY, JSON.stringify(credential));
      if (!isRenewal) return this.openAccount(credential, { user, tenant });

      this.state.setValue({ ...state, credential });
      this.revokeToken(state.credential.token);
    });
  }

  /** Removes the token and the cache. This user's unsent changes, drafts and unsent files stay. */
  signOut(): Promise<void> {
    return this.transitionMutex.runExclusive(() =>
      this.closeAccount({ status: 'signed_out' }, { clearsCache: true }),
    );
  }

  /** Ends the session if `token` is still its token. The cache stays for the next sign-in. */
  expireSession(token: string): Promise<void> {
    return this.transitionMutex.runExclusive(async () => {
      const state = this.state.getValue();
      if (state.status !== 'signed_in' || state.credential.token !== token) return;
      await this.closeAccount(
        { status: 'signed_out', expiredEmail: state.credential.email },
        { clearsCache: false },
      );
    });
  }

  private async openAccount(credential: Credential, newProfile?: Profile): Promise<void> {
    const { apiUrl, generateId, openSqliteConnection, fileStorage, mediaPicker } = this.services;
    const storageKey = buildStorageKey(apiUrl, credential.userId);
    const database = await LocalDatabase.open(await openSqliteConnection(`${storageKey}.db`));
    if (newProfile) await database.write('records', (sql) => saveSyncState(sql, 'profile', newProfile));

    const profile = await database.read((sql) => findSyncState(sql, 'profile'));
    // The iOS keychain outlives an uninstall; the database does not.
    if (!profile) {
      await database.close();
      this.state.setValue({ status: 'signed_out' });
      return;
    }

    const account: Account = new Account({
      storageKey,
      apiUrl,
      database,
      profile,
      generateId,
      fileStorage,
      mediaPicker,
      getToken: () => {
        const state = this.state.getValue();
        return state.status === 'signed_in' && state.account === account
          ? state.credential.token
          : credential.token;
      },
      onTokenRejected: (token) => void this.expireSession(token),
    });
    this.state.setValue({ status: 'signed_in', account, credential });
  }

  private async closeAccount(
    nextState: SessionState,
    { clearsCache }: { clearsCache: boolean },
  ): Promise<void> {
    const state = this.state.getValue();
    if (state.status !== 'signed_in') return;
    const { account, credential } = state;

    await this.services.secureStorage.removeItem(CREDENTIAL_KEY);
    this.state.setValue(nextState);
    await account.stop();
    this.revokeToken(credential.token);
    try {
      if (!clearsCache) return;
      await clearCachedItems(account.storageKey);
      await account.database.write('records', async (sql) => {
        for (const type of RECORD_TYPES) await evictRecords(sql, type);
        await evictUploadedAttachments(sql);
        await clearStock(sql);
        await clearSyncState(sql);
      });
      await this.services.fileStorage.deleteDirectory(new AttachmentPaths(account.storageKey).cacheDirectory);
    } finally {
      await account.database.close();
    }
  }

  /** Offline, the token is not revoked; it is gone from the phone and expires on the server. */
  private revokeToken(token: string): void {
    const headers = { Authorization: `Bearer ${token}` };
    new ApiClient(this.services.apiUrl)
      .request((client) => client.POST('/auth/logout', { headers }))
      .catch(() => undefined);
  }
}
