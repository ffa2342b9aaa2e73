import type { AttachmentView } from '@/types/attachments';
import type { UnsentChange } from '@/types/queue';
import type { Records, RecordType, TaskProjection } from '@/types/records';

/**
 * The parsed rows of the tables that screens read again after every write. `queueQueries`, `recordQueries` and
 * `attachmentQueries` keep it equal to SQLite, so no other module may write those tables. Its objects are shared:
 * never mutate one.
 */
export class RowCache {
  /** In sequence. Undefined until they are read. A change replaces the array. */
  unsentChanges: UnsentChange[] | undefined;
  /** The highest that any process has had. Undefined until it is read. */
  lastSequenceNumber: number | undefined;
  /** Every stored task, by id. Undefined until they are read. */
  taskProjections: Map<string, TaskProjection> | undefined;
  /** The types of which `getRecords` holds every stored record. */
  readonly completeTypes = new Set<RecordType>();
  /** The results of the attachment queries since the last write to their table. */
  readonly attachmentLists = new Map<string, AttachmentView[]>();
  private readonly recordsByType = new Map<RecordType, Map<string, unknown>>();

  /** Returns the records of `type` that have been read or written, by id. */
  getRecords<Type extends RecordType>(type: Type): Map<string, Records[Type]> {
    if (!this.recordsByType.has(type)) this.recordsByType.set(type, new Map());
    return this.recordsByType.get(type) as Map<string, Records[Type]>;
  }
}
