import { expect, it } from 'vitest';
import { deviceKind, devices, deviceState, subscribers } from '../src/database/schema/index.js';
import { searchDevices } from '../src/modules/devices/device-search.repository.js';
import { createTenant } from './support/factories.js';
import { createRandomGenerator } from './support/random.js';
import { database } from './support/test-server.js';

// The small alphabet makes the fields share prefixes, and gives some prefixes hundreds of subscribers.
const ALPHABET = 'aAAb1_é';

function buildUniqueStrings(random, attemptCount, minLength, maxLength) {
  const values = Array.from({ length: attemptCount }, () =>
    random.buildString(ALPHABET, minLength, maxLength),
  );
  return [...new Map(values.map((value) => [value.toLowerCase(), value])).values()];
}

async function createRandomDevices(random, tenantId) {
  const accountNumbers = [
    ...buildUniqueStrings(random, 40, 3, 5),
    ...buildUniqueStrings(random, 2_000, 7, 7),
  ];
  const accounts = await database
    .insert(subscribers)
    .values(accountNumbers.map((accountNo) => ({ tenantId, accountNo, name: 'Subscriber' })))
    .returning();
  const models = [...buildUniqueStrings(random, 8, 6, 9), 'X1', 'x1', 'X2'];
  const rows = buildUniqueStrings(random, 3_000, 7, 10).map((serial) => {
    const state = random.pickItem(deviceState.enumValues);
    const account = state === 'installed' ? random.pickItem(accounts) : undefined;
    const [model, kind] = [random.pickItem(models), random.pickItem(deviceKind.enumValues)];
    return { tenantId, serial, model, kind, state, subscriberId: account?.id, accountNo: account?.accountNo };
  });
  await database.insert(devices).values(rows);
  await database.execute('analyze devices, subscribers');
  return rows;
}

function searchByBruteForce(rows, { q, state, limit }) {
  const getMatchLength = ({ serial, model, accountNo }) =>
    Math.min(
      ...[serial, model, accountNo]
        .filter((value) => value?.toLowerCase().startsWith(q.toLowerCase()))
        .map((value) => value.length),
    );
  return rows
    .map((row) => ({ ...row, matchLength: getMatchLength(row) }))
    .filter((row) => row.matchLength < Infinity && (!state || row.state === state))
    .sort(
      (left, right) =>
        Number(right.kind === 'ONT') - Number(left.kind === 'ONT') ||
        left.matchLength - right.matchLength ||
        Number(right.state === 'stock') - Number(left.state === 'stock') ||
        (left.serial.toLowerCase() < right.serial.toLowerCase() ? -1 : 1),
    )
    .slice(0, limit);
}

it.each([1, 2, 3])('equals a brute-force search of the random devices of seed %i', async (seed) => {
  const random = createRandomGenerator(seed);
  const tenant = await createTenant();
  const rows = await createRandomDevices(random, tenant.id);
  const queries = Array.from({ length: 120 }, () => ({
    q: random.buildString(`${ALPHABET}x`, 1, 4),
    state: random.pickItem([undefined, undefined, 'stock']),
    limit: random.pickItem([1, 20, 100]),
  }));

  for (const query of queries) {
    const matches = await searchDevices(database, tenant.id, query);

    expect(
      matches.map(({ serial }) => serial),
      JSON.stringify(query),
    ).toEqual(searchByBruteForce(rows, query).map(({ serial }) => serial));
  }
});
