import { upsertById } from '@/utils/collections';
import { ProblemError } from './http/problems';

/** One tenant's rows, by collection. Rows and their arrays are replaced, never mutated. */
export type Store = Map<object, unknown[]>;

interface StoreScope {
  store: Store;
}

/** Typed access to the rows of one resource, in insertion order. */
export class Collection<Row extends { id: string }> {
  constructor(private readonly recordType: string) {}

  listRows({ store }: StoreScope): Row[] {
    return (store.get(this) ?? []) as Row[];
  }

  findRow(scope: StoreScope, id: string): Row | undefined {
    return this.listRows(scope).find((row) => row.id === id);
  }

  getRow(scope: StoreScope, id: string): Row {
    return this.getRowBy(scope, 'id', id);
  }

  getRowBy<Field extends keyof Row>(scope: StoreScope, field: Field, value: Row[Field]): Row {
    const row = this.listRows(scope).find((candidate) => candidate[field] === value);
    if (!row) throw new ProblemError(404, 'not_found', `${this.recordType} ${value} does not exist.`);
    return row;
  }

  insertRow(scope: StoreScope, row: Row): void {
    if (this.findRow(scope, row.id)) {
      throw new ProblemError(409, 'duplicate_record', `${this.recordType} ${row.id} already exists.`);
    }
    scope.store.set(this, [...this.listRows(scope), row]);
  }

  updateRow(scope: StoreScope, id: string, values: Partial<Row>): void {
    scope.store.set(this, upsertById(this.listRows(scope), { ...this.getRow(scope, id), ...values }));
  }
}

/** Runs `write`, and restores every collection if it throws. */
export function runTransaction<Result>(store: Store, write: () => Result): Result {
  const snapshot = new Map(store);
  try {
    return write();
  } catch (error) {
    store.clear();
    for (const [collection, rows] of snapshot) store.set(collection, rows);
    throw error;
  }
}
