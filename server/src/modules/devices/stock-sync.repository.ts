import { and, count, eq, gte, inArray, lt, or, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { runJsonQuery } from '../../database/json-queries.js';
import { buildProjection } from '../../database/projections.js';
import { devices, deviceState } from '../../database/schema/index.js';
import { DEVICE_FIELDS } from './devices.projections.js';
import type { Device } from './devices.schemas.js';

export type DeviceRow = Device & { changeTransactionId: string };
export type ChangeKey = [changeTransactionId: string, id: string];

/** A PostgreSQL snapshot: every transaction below `xmax` had ended, except those in `openIds`. */
export type Checkpoint = { xmax: string; openIds: string[] };

const DEVICE_ROW_PROJECTION = buildProjection({
  ...DEVICE_FIELDS,
  changeTransactionId: devices.changeTransactionId,
});
const CHANGE_KEY = sql`(${devices.changeTransactionId}, ${devices.id})`;

export async function readCheckpoint(database: Executor): Promise<Checkpoint> {
  const {
    rows: [checkpoint],
  } = await database.execute<Checkpoint>(sql`
    select pg_snapshot_xmax(snapshot) as xmax, array(select pg_snapshot_xip(snapshot)::text) as "openIds"
    from pg_current_snapshot() as snapshot`);
  if (!checkpoint) throw new Error('pg_current_snapshot() returned no row.');
  return checkpoint;
}

export function matchStock(): SQL {
  return eq(devices.state, 'stock');
}

/** Matches the devices whose last change was not visible at `from`, whatever order transactions committed in. */
export function matchChanges(from: Checkpoint, to: Checkpoint): SQL | undefined {
  return and(
    // `state` precedes the transaction id in devices_change_index.
    inArray(devices.state, deviceState.enumValues),
    or(
      and(gte(devices.changeTransactionId, from.xmax), lt(devices.changeTransactionId, to.xmax)),
      inArray(devices.changeTransactionId, from.openIds),
    ),
  );
}

export function matchOlderThan([transactionId, id]: ChangeKey): SQL {
  return sql`${CHANGE_KEY} < (${transactionId}, ${id})`;
}

export function matchNotOlderThan([transactionId, id]: ChangeKey): SQL {
  return sql`${CHANGE_KEY} >= (${transactionId}, ${id})`;
}

export function listNewestDevices(
  database: Executor,
  tenantId: string,
  condition: SQL | undefined,
  limit: number,
): Promise<DeviceRow[]> {
  return runJsonQuery(
    database,
    DEVICE_ROW_PROJECTION,
    sql`${devices} where ${and(eq(devices.tenantId, tenantId), condition)}
      order by change_transaction_id desc, id desc limit ${limit}`,
  );
}

/** Counts the matching devices, and stops at `maxCount`. */
export async function countDevices(
  database: Executor,
  tenantId: string,
  condition: SQL | undefined,
  maxCount: number,
): Promise<number> {
  const matches = database
    .select({ id: devices.id })
    .from(devices)
    .where(and(eq(devices.tenantId, tenantId), condition))
    .limit(maxCount)
    .as('matches');
  const [result] = await database.select({ rowCount: count() }).from(matches);
  return result?.rowCount ?? 0;
}
