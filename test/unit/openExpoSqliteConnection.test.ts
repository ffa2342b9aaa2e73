import { openDatabaseAsync } from 'expo-sqlite';
import { openExpoSqliteConnection } from '@/services/platform/openExpoSqliteConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

let connection;
let preparedSources: string[];
let finalizedSources: string[];

/** The statement returns its parameters as one row, and fails if the first one is an error. */
async function prepareAsync(source: string) {
  preparedSources.push(source);
  return {
    async executeForRawResultAsync(parameters) {
      if (parameters[0] instanceof Error) throw parameters[0];
      return { getAllAsync: async () => [parameters] };
    },
    finalizeAsync: async () => void finalizedSources.push(source),
  };
}

beforeEach(async () => {
  preparedSources = [];
  finalizedSources = [];
  jest.mocked(openDatabaseAsync).mockResolvedValue({ prepareAsync, closeAsync: jest.fn() });
  connection = await openExpoSqliteConnection('test.db');
});

it('prepares a repeated statement once', async () => {
  await connection.query('select ?', [1]);

  const rows = await connection.query('select ?', [2]);

  expect(rows).toEqual([[2]]);
  expect(preparedSources).toEqual(['select ?']);
});

it('finalizes a statement that failed, and prepares it again', async () => {
  const error = new Error('database or disk is full');
  await expect(connection.query('select ?', [error])).rejects.toBe(error);

  await connection.query('select ?', [1]);

  expect(finalizedSources).toEqual(['select ?']);
  expect(preparedSources).toEqual(['select ?', 'select ?']);
});

it('finalizes the least recently used statement past the limit', async () => {
  for (let index = 0; index < 51; index++) {
    await connection.query('select ?', [index]);
    await connection.query(`select ${index}`, []);
  }

  expect(finalizedSources).toEqual(['select 0']);
});

it('finalizes every statement on close', async () => {
  await connection.query('select 1', []);
  await connection.query('select 2', []);

  await connection.close();

  expect(finalizedSources).toEqual(['select 1', 'select 2']);
});
