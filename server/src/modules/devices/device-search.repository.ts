import { sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { defineJsonQuery } from '../../database/json-queries.js';
import { bindParameter, ROW_LIMIT, TENANT_ID } from '../../database/prepared-query.js';
import { buildPrefixEnd, buildSearchKey } from '../../database/schema/columns.js';
import { DEVICE_MATCH_PROJECTION } from './devices.projections.js';
import type { DeviceMatch, DeviceSearchQuery } from './devices.schemas.js';

// A short prefix matches most of a tenant's devices, too many to sort. Each field therefore reads only its
// own best `limit` devices, with index scans that are already in rank order, and the three lists are merged.

/** Up to this many matching subscribers, sorting their devices is faster than filtering in serial order. */
const MAX_SORTED_SUBSCRIBER_COUNT = 250;

const PREFIX = sql`(select lower(${sql.placeholder('q')}))`;
const PREFIX_END = buildPrefixEnd(PREFIX);
const PREFIX_LENGTH = sql`length(${bindParameter('q', 'text')})`;
const SUBSCRIBER_LIMIT = sql.raw(String(MAX_SORTED_SUBSCRIBER_COUNT));

const SERIAL_KEY = buildSearchKey(sql`serial`);
const MODEL_KEY = buildSearchKey(sql`model`);
const IS_ONT = sql`(kind = 'ONT')`;
const IS_IN_STOCK = sql`(state = 'stock')`;
const BOOLEAN_VALUES = sql`unnest(array[true, false])`;
const RANK_ORDER = sql`is_ont desc, match_length, is_in_stock desc, serial_key`;

function matchPrefix(key: SQL): SQL {
  return sql`${key} >= ${PREFIX} and ${key} < ${PREFIX_END}`;
}

/** Selects every length from that of the prefix to that of the longest value in `column`. */
function selectLengths(table: SQL, column: SQL): SQL {
  return sql`generate_series(
    ${PREFIX_LENGTH},
    (
      select length(${column}) from ${table} where tenant_id = ${TENANT_ID} and ${column} is not null
      order by 1 desc limit 1
    )
  )`;
}

/**
 * Selects the best devices that satisfy `condition`, with one index scan per row of `groups`, kind and stock
 * state. `groups` has a `match_length` column. The scans run in rank order, so they stop at the limit.
 */
function selectBestOfGroups(groups: SQL, condition: SQL, isStockOnly: boolean): SQL {
  return sql`
    select id, is_ont, match_length, is_in_stock, serial_key
    from (
      select * from ${groups}, ${BOOLEAN_VALUES} as is_ont, ${isStockOnly ? sql`unnest(array[true])` : BOOLEAN_VALUES} as is_in_stock
      order by is_ont desc, match_length, is_in_stock desc
    ) as scans
    cross join lateral (
      select id, ${SERIAL_KEY} as serial_key from devices
      where tenant_id = ${TENANT_ID} and ${IS_ONT} = is_ont and ${IS_IN_STOCK} = is_in_stock and ${condition}
      order by serial_key limit ${ROW_LIMIT}
    ) as matches
    order by ${RANK_ORDER} limit ${ROW_LIMIT}`;
}

function selectSerialMatches(isStockOnly: boolean): SQL {
  return selectBestOfGroups(
    sql`${selectLengths(sql`devices`, sql`serial`)} as match_length`,
    sql`length(serial) = match_length and ${matchPrefix(SERIAL_KEY)}`,
    isStockOnly,
  );
}

/** Many devices share a model, so a recursive query steps through the distinct models in the index. */
function selectModelMatches(isStockOnly: boolean): SQL {
  // min() would read every match when the planner expects few, as it does among many small tenants.
  const selectFirstModel = (lowerBound: SQL): SQL => sql`(
    select ${MODEL_KEY} from devices
    where tenant_id = ${TENANT_ID} and ${lowerBound} and ${MODEL_KEY} < ${PREFIX_END} order by 1 limit 1
  )`;
  const models = sql`(
    with recursive models (model_key) as (
      ${selectFirstModel(sql`${MODEL_KEY} >= ${PREFIX}`)}
      union all
      select ${selectFirstModel(sql`${MODEL_KEY} > model_key`)} from models where model_key is not null
    )
    select model_key, length(model_key) as match_length from models where model_key is not null
  ) as models`;
  return selectBestOfGroups(models, sql`${MODEL_KEY} = model_key`, isStockOnly);
}

/** No index orders a range of account numbers by serial, so the number of subscribers selects the method. */
function selectAccountNoMatches(): SQL {
  const accountNoKey = buildSearchKey(sql`account_no`);
  return sql`
    with accounts as materialized (
      select match_length, array(
        select id from subscribers
        where tenant_id = ${TENANT_ID} and length(account_no) = match_length and ${matchPrefix(accountNoKey)}
        order by ${accountNoKey} limit ${SUBSCRIBER_LIMIT} + 1
      ) as subscriber_ids
      from ${selectLengths(sql`subscribers`, sql`account_no`)} as match_length
    )
    select id, is_ont, match_length, false as is_in_stock, serial_key
    from accounts
    cross join lateral (
      select id, ${IS_ONT} as is_ont, ${SERIAL_KEY} as serial_key from devices
      where tenant_id = ${TENANT_ID} and subscriber_id = any(subscriber_ids)
      order by is_ont desc, serial_key limit ${ROW_LIMIT}
    ) as matches
    where cardinality(subscriber_ids) between 1 and ${SUBSCRIBER_LIMIT}
    union all
    select id, is_ont, match_length, false, serial_key
    from accounts
    cross join ${BOOLEAN_VALUES} as is_ont
    cross join lateral (
      select id, ${SERIAL_KEY} as serial_key from devices
      where tenant_id = ${TENANT_ID} and length(subscriber_account_no) = match_length and ${IS_ONT} = is_ont
        and ${matchPrefix(buildSearchKey(sql`subscriber_account_no`))}
      order by serial_key limit ${ROW_LIMIT}
    ) as matches
    where cardinality(subscriber_ids) > ${SUBSCRIBER_LIMIT}`;
}

/** Builds the clauses after FROM. The placeholders are `tenantId`, `q` and `limit`. */
export function buildDeviceSearchSource(isStockOnly: boolean): SQL {
  const matchLists = [selectSerialMatches(isStockOnly), selectModelMatches(isStockOnly)];
  // A device in stock has no subscriber.
  if (!isStockOnly) matchLists.push(selectAccountNoMatches());

  return sql`
    (
      select id, is_ont, min(match_length) as match_length, is_in_stock, serial_key
      from ((${sql.join(matchLists, sql`) union all (`)})) as matches
      group by id, is_ont, is_in_stock, serial_key
      order by ${RANK_ORDER} limit ${ROW_LIMIT}
    ) as best_matches
    cross join lateral (
      select * from devices where tenant_id = ${TENANT_ID} and id = best_matches.id limit 1
    ) as devices
    order by ${RANK_ORDER}`;
}

const queryAllDevices = defineJsonQuery(
  'search_devices',
  DEVICE_MATCH_PROJECTION,
  buildDeviceSearchSource(false),
);
const queryStock = defineJsonQuery('search_stock', DEVICE_MATCH_PROJECTION, buildDeviceSearchSource(true));

/** Lists the devices whose serial, model or account number starts with `q`, ignoring case. */
export function searchDevices(
  database: Executor,
  tenantId: string,
  { q, state, limit }: DeviceSearchQuery,
): Promise<DeviceMatch[]> {
  return (state === 'stock' ? queryStock : queryAllDevices)(database, { tenantId, q, limit });
}
