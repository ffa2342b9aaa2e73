import type { UnsentChange } from '@/types/queue';
import type { Records, RecordType } from '@/types/records';

/**
 * The parsed rows of the tables that screens read again after every write. `queueQueries` and `recordQueries`
 * keep it equal to SQLite, so no other module may write those tables. Its objects are shared: never mutate one.
 */
export class RowCache {
  /** In sequence. Undefined until they are read. */
  unsentChanges: UnsentChange[] | undefined;
  /** Every record of each type that has been listed, by id. */
  readonly recordsByType = new Map<RecordType, Map<string, Records[RecordType]>>();
}
