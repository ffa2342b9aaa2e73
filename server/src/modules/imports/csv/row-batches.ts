import { setImmediate } from 'node:timers/promises';
import type { ParsedRow } from './row-parser.js';

export const BATCH_SIZE = 2_000;

const MAX_BUFFERED_ROW_COUNT = 40_000;
const MAX_BUFFERED_CHARACTER_COUNT = 10_000_000;
const ROWS_PER_EVENT_LOOP_TURN = 50;

async function* bufferRows(rows: AsyncIterable<ParsedRow>): AsyncGenerator<ParsedRow[]> {
  let buffer: ParsedRow[] = [];
  let characterCount = 0;
  for await (const row of rows) {
    buffer.push(row);
    characterCount += row.characterCount;
    // Parsing runs in microtasks, which would otherwise delay each response to the concurrent write.
    if (buffer.length % ROWS_PER_EVENT_LOOP_TURN === 0) await setImmediate();
    if (buffer.length === MAX_BUFFERED_ROW_COUNT || characterCount >= MAX_BUFFERED_CHARACTER_COUNT) {
      yield buffer;
      buffer = [];
      characterCount = 0;
    }
  }
  yield buffer;
}

/**
 * Calls `writeBatch` for one batch at a time, and reads the following rows meanwhile. Buffered rows are
 * written in key order, so that consecutive rows share index pages once the indexes exceed PostgreSQL's cache.
 */
export async function writeInBatches(
  rows: AsyncIterable<ParsedRow>,
  writeBatch: (batch: ParsedRow[]) => Promise<void>,
): Promise<void> {
  async function writeBuffer(buffer: ParsedRow[]): Promise<void> {
    buffer.sort((left, right) => (left.key < right.key ? -1 : 1));
    while (buffer.length > 0) await writeBatch(buffer.splice(0, BATCH_SIZE));
  }

  let pendingWrite = Promise.resolve();
  try {
    for await (const buffer of bufferRows(rows)) {
      await pendingWrite;
      pendingWrite = writeBuffer(buffer);
      // The next `await` rethrows the error; until then it must not count as an unhandled rejection.
      pendingWrite.catch(() => {});
    }
  } finally {
    await pendingWrite;
  }
}
