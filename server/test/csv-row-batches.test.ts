import { Readable } from 'node:stream';
import { expect, it } from 'vitest';
import { writeInBatches } from '../src/modules/imports/csv/row-batches.js';

function streamRows(keys, characterCount) {
  return Readable.from(keys.map((key) => ({ key, characterCount })));
}

it('writes small rows in key order', async () => {
  const batches = [];

  await writeInBatches(streamRows(['c', 'a', 'b'], 1), async (batch) =>
    batches.push(batch.map((row) => row.key)),
  );

  expect(batches).toEqual([['a', 'b', 'c']]);
});

it('writes each row once when large rows fill the buffer', async () => {
  const batches = [];

  await writeInBatches(streamRows(['c', 'b', 'a'], 6_000_000), async (batch) =>
    batches.push(batch.map((row) => row.key)),
  );

  expect(batches).toEqual([['b', 'c'], ['a']]);
});

it('throws the error of a write that fails while it reads on', async () => {
  const result = writeInBatches(streamRows(['a', 'b', 'c'], 6_000_000), () =>
    Promise.reject(new Error('Write failed')),
  );

  await expect(result).rejects.toThrow('Write failed');
});
