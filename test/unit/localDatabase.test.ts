import { LocalDatabase } from '@/database/LocalDatabase';
import { openNodeSqliteConnection } from '../fakes/openNodeSqliteConnection';

let database: LocalDatabase;
let operationNames: string[];

function buildOperation(name: string) {
  return async () => void operationNames.push(name);
}

beforeEach(async () => {
  database = await LocalDatabase.open(openNodeSqliteConnection());
  operationNames = [];
});

afterEach(() => database.close());

it('runs a write of low priority after the other waiting operations, which keep their order', async () => {
  await Promise.all([
    database.read(buildOperation('first read')),
    database.writeAtLowPriority('records', buildOperation('low priority')),
    database.write('drafts', buildOperation('write')),
    database.read(buildOperation('second read')),
  ]);

  expect(operationNames).toEqual(['first read', 'write', 'second read', 'low priority']);
});

it("runs a subscriber's read before a waiting write of low priority", async () => {
  database.changes.subscribe((topic) => {
    if (topic === 'drafts') void database.read(buildOperation('read'));
  });

  await Promise.all([
    database.write('drafts', buildOperation('write')),
    database.writeAtLowPriority('records', buildOperation('low priority')),
  ]);

  expect(operationNames).toEqual(['write', 'read', 'low priority']);
});
