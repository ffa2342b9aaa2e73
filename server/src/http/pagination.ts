import type { z } from 'zod';
import { ValidationError } from './problems.js';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function encodeCursor(sortKey: unknown): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

export function decodeCursor<SortKey>(
  schema: z.ZodType<SortKey>,
  cursor: string | undefined,
): SortKey | undefined {
  if (cursor === undefined) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ValidationError([{ field: 'cursor', message: 'Expected the cursor of a previous response' }]);
  }
}

/** Builds a keyset page from `rows`, which the caller selected with a limit of `limit + 1`. */
export function buildPage<Item>(
  rows: Item[],
  limit: number,
  getSortKey: (item: Item) => unknown,
): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const hasNextPage = rows.length > limit && lastItem !== undefined;
  return { items, nextCursor: hasNextPage ? encodeCursor(getSortKey(lastItem)) : null };
}
