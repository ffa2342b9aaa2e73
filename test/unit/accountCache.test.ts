import { saveDraft } from '@/database/draftQueries';
import { LocalDatabase } from '@/database/LocalDatabase';
import { listRecords } from '@/database/recordQueries';
import { storeOpenedAccount, storeTaskAccounts } from '@/services/sync/accountCache';
import { openNodeSqliteConnection } from '../fakes/openNodeSqliteConnection';

let database;

beforeEach(async () => {
  database = await LocalDatabase.open(openNodeSqliteConnection());
});

function syncAccounts(ids, openRecordIds = []) {
  const accounts = ids.map((id) => ({ id }));
  return database.write('records', (sql) => storeTaskAccounts(sql, accounts, openRecordIds));
}

async function listStoredIds() {
  const accounts = await database.read((sql) => listRecords(sql, 'subscriber'));
  return accounts.map(({ id }) => id).sort();
}

it("evicts an account that no longer belongs to one of the user's tasks", async () => {
  await syncAccounts(['a', 'b']);

  await syncAccounts(['b']);

  expect(await listStoredIds()).toEqual(['b']);
});

it('keeps an account that is on screen', async () => {
  await syncAccounts(['a']);

  await syncAccounts([], ['a']);

  expect(await listStoredIds()).toEqual(['a']);
});

it('keeps an account with unsent input', async () => {
  await syncAccounts(['a']);
  await database.write('drafts', (sql) =>
    saveDraft(sql, { recordId: 'a', formName: 'text' }, { body: 'Hi' }),
  );

  await syncAccounts([]);

  expect(await listStoredIds()).toEqual(['a']);
});

it('keeps the 50 accounts that were opened last', async () => {
  const ids = Array.from({ length: 51 }, (_, index) => String(100 + index));
  for (const id of ids) await database.write('records', (sql) => storeOpenedAccount(sql, { id }));

  await syncAccounts([]);

  expect(await listStoredIds()).toEqual(ids.slice(1));
});
