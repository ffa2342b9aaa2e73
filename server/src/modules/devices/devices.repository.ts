import { and, eq, getTableColumns, inArray, or, sql, type Column, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { defineJsonQuery } from '../../database/json-queries.js';
import { bindParameter, ROW_LIMIT, TENANT_ID } from '../../database/prepared-query.js';
import { devices, deviceStateChanges, subscribers } from '../../database/schema/index.js';
import { DEVICE_PROJECTION } from './devices.projections.js';
import type { Device, DeviceMatch } from './devices.schemas.js';

const IDENTIFIER_PRECEDENCE = ['serial', 'ponSerial', 'macAddress'] as const;

/** Matches a column whose index holds the hash of its lower-case value. */
function matchHashedColumn(column: Column, keys: string[]): SQL | undefined {
  const hashes = keys.map((key) => sql`hashtext(${key})`);
  return and(inArray(sql`hashtext(lower(${column}))`, hashes), inArray(sql`lower(${column})`, keys));
}

/** Lists the exact matches, ignoring case: by serial first, then PON serial, then MAC address. */
export async function listDevicesByIdentifiers(
  database: Executor,
  tenantId: string,
  identifiers: string[],
): Promise<DeviceMatch[]> {
  const keys = identifiers.map((identifier) => identifier.toLowerCase());
  const rows = await database
    .select({ ...getTableColumns(devices), accountNo: devices.subscriberAccountNo })
    .from(devices)
    .where(
      and(
        eq(devices.tenantId, tenantId),
        or(
          inArray(sql`lower(${devices.serial})`, keys),
          matchHashedColumn(devices.ponSerial, keys),
          matchHashedColumn(devices.macAddress, keys),
        ),
      ),
    )
    .orderBy(devices.serial);
  const rankedRows = IDENTIFIER_PRECEDENCE.flatMap((field) =>
    keys.flatMap((key) => rows.filter((row) => row[field]?.toLowerCase() === key)),
  );
  return [...new Set(rankedRows)];
}

const queryDevicesByState = defineJsonQuery(
  'list_devices_by_state',
  DEVICE_PROJECTION,
  sql`${devices} where tenant_id = ${TENANT_ID} and state = ${bindParameter('state', 'device_state')}
    and lower(serial) > lower(${bindParameter('afterSerial', 'text')})
    order by lower(serial) limit ${ROW_LIMIT}`,
);

export function listDevicesByState(
  database: Executor,
  tenantId: string,
  state: Device['state'],
  page: { afterSerial: string; limit: number },
): Promise<Device[]> {
  return queryDevicesByState(database, { tenantId, state, ...page });
}

/** Locks the devices in id order, so that two transactions with the same devices cannot deadlock. */
export function lockDevices(database: Executor, tenantId: string, ids: string[]): Promise<Device[]> {
  return database
    .select()
    .from(devices)
    .where(and(eq(devices.tenantId, tenantId), inArray(devices.id, ids)))
    .orderBy(devices.id)
    .for('no key update');
}

/** Locks the subscriber, since a missing ONT has no row to lock, then reads one of the subscriber's ONTs. */
export async function lockSubscriberAndFindOnt(
  database: Executor,
  tenantId: string,
  subscriberId: string,
): Promise<Device | undefined> {
  await database
    .select({ id: subscribers.id })
    .from(subscribers)
    .where(and(eq(subscribers.tenantId, tenantId), eq(subscribers.id, subscriberId)))
    .for('no key update');
  return database.query.devices.findFirst({
    where: and(
      eq(devices.tenantId, tenantId),
      eq(devices.subscriberId, subscriberId),
      eq(devices.kind, 'ONT'),
    ),
  });
}

interface DeviceStateChange {
  toState: Device['state'];
  /** The subscriber that receives or gives up the devices. */
  subscriberId: string;
  taskId: string;
  userId: string;
  occurredAt: string;
}

/** Updates the devices, which the caller has locked, and appends to their history. */
export async function changeDeviceStates(
  database: Executor,
  tenantId: string,
  lockedDevices: Device[],
  change: DeviceStateChange,
): Promise<void> {
  if (lockedDevices.length === 0) return;
  await database
    .update(devices)
    .set({ state: change.toState, subscriberId: change.toState === 'installed' ? change.subscriberId : null })
    .where(
      and(
        eq(devices.tenantId, tenantId),
        inArray(
          devices.id,
          lockedDevices.map((device) => device.id),
        ),
      ),
    );
  await database
    .insert(deviceStateChanges)
    .values(
      lockedDevices.map((device) => ({ ...change, tenantId, deviceId: device.id, fromState: device.state })),
    );
}
