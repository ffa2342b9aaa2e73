import { randomUUID } from 'node:crypto';
import { LocalDatabase } from '@/database/LocalDatabase';
import { Account } from '@/services/session/Account';
import type { Schemas } from '@/types/api';
import type { FakeDisk } from '../../fakes/FakeDisk';
import { FakeFileStorage } from '../../fakes/FakeFileStorage';
import { FakeMediaPicker } from '../../fakes/FakeMediaPicker';

/** Opens an account on a new SQLite file, with no timer running. */
export async function openAccount(
  disk: FakeDisk,
  apiUrl: string,
  { token, user, tenant }: Schemas['Session'],
): Promise<Account> {
  const storageKey = randomUUID();
  return new Account({
    storageKey,
    apiUrl,
    database: await LocalDatabase.open(await disk.openSqliteConnection(`${storageKey}.db`)),
    profile: { user, tenant },
    generateId: randomUUID,
    fileStorage: new FakeFileStorage(),
    mediaPicker: new FakeMediaPicker(),
    getToken: () => token,
    onTokenRejected: () => {
      throw new Error(`The server rejected the token of user ${user.id}.`);
    },
  });
}
