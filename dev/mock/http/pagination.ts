import { ValidationError } from './problems';

/** A mock cursor is an index into a list. */
export function parseCursor(cursor: string): number {
  if (/^\d+$/.test(cursor)) return Number(cursor);
  throw new ValidationError([{ field: 'cursor', message: 'Expected the cursor of a previous response' }]);
}

export function buildPage<Item>(
  items: Item[],
  { cursor = '0', limit = items.length }: { cursor?: string; limit?: number },
): { items: Item[]; nextCursor: string | null } {
  const startIndex = parseCursor(cursor);
  const endIndex = startIndex + limit;
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}
