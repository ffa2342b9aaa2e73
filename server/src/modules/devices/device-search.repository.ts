import { sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { buildSearchKey } from '../../database/schema/columns.js';
import type { DeviceMatch, DeviceSearchQuery } from './devices.schemas.js';

// A short prefix matches most of a tenant's devices, too many to sort. Each field therefore reads only its
// own best `limit` devices, with index scans that are already in rank order, and the three lists are merged.

type Search = DeviceSearchQuery & { tenantId: SQL };

/** Up to this many matching subscribers, sorting their devices is faster than filtering in serial order. */
const MAX_SORTED_SUBSCRIBER_COUNT = 250;
const MAX_CODE_POINT = '\u{10FFFF}';

const SERIAL_KEY = buildSearchKey(sql`serial`);
const MODEL_KEY = buildSearchKey(sql`model`);
const IS_ONT = sql`(kind = 'ONT')`;
const IS_IN_STOCK = sql`(state = 'stock')`;
const BOOLEAN_VALUES = sql`unnest(array[true, false])`;
const RANK_ORDER = sql`is_ont desc, match_length, is_in_stock desc, serial_key`;

function matchPrefix(key: SQL, { q }: Search): SQL {
  return sql`${key} >= lower(${q}) and ${key} < lower(${q}) || ${MAX_CODE_POINT}`;
}

/** Selects every length from that of the prefix to that of the longest value in `column`. */
function selectLengths(table: SQL, column: SQL, { tenantId, q }: Search): SQL {
  return sql`generate_series(
    length(${q}),
    (select max(length(${column})) from ${table} where tenant_id = ${tenantId} and ${column} is not null)
  )`;
}

/**
 * Selects the best devices that satisfy `condition`, with one index scan per row of `groups`, kind and stock
 * state. `groups` has a `match_length` column. The scans run in rank order, so they stop at the limit.
 */
function selectBestOfGroups(groups: SQL, condition: SQL, { tenantId, state, limit }: Search): SQL {
  return sql`
    select id, is_ont, match_length, is_in_stock, serial_key
    from (
      select * from ${groups}, ${BOOLEAN_VALUES} as is_ont, ${BOOLEAN_VALUES} as is_in_stock
      where is_in_stock or ${state !== 'stock'}
      order by is_ont desc, match_length, is_in_stock desc
    ) as scans
    cross join lateral (
      select id, ${SERIAL_KEY} as serial_key from devices
      where tenant_id = ${tenantId} and ${IS_ONT} = is_ont and ${IS_IN_STOCK} = is_in_stock and ${condition}
      order by serial_key limit ${limit}
    ) as matches
    order by ${RANK_ORDER} limit ${limit}`;
}

function selectSerialMatches(search: Search): SQL {
  return selectBestOfGroups(
    sql`${selectLengths(sql`devices`, sql`serial`, search)} as match_length`,
    sql`length(serial) = match_length and ${matchPrefix(SERIAL_KEY, search)}`,
    search,
  );
}

/** Many devices share a model, so a recursive query steps through the distinct models in the index. */
function selectModelMatches(search: Search): SQL {
  const selectFirstModel = (lowerBound: SQL): SQL => sql`
    select min(${MODEL_KEY}) from devices
    where tenant_id = ${search.tenantId} and ${lowerBound} and ${MODEL_KEY} < lower(${search.q}) || ${MAX_CODE_POINT}`;
  const models = sql`(
    with recursive models (model_key) as (
      ${selectFirstModel(sql`${MODEL_KEY} >= lower(${search.q})`)}
      union all
      select (${selectFirstModel(sql`${MODEL_KEY} > model_key`)}) from models where model_key is not null
    )
    select model_key, length(model_key) as match_length from models where model_key is not null
  ) as models`;
  return selectBestOfGroups(models, sql`${MODEL_KEY} = model_key`, search);
}

/** No index orders a range of account numbers by serial, so the number of subscribers selects the method. */
function selectAccountNoMatches(search: Search): SQL {
  const { tenantId, limit } = search;
  const accountNoKey = buildSearchKey(sql`account_no`);
  return sql`
    with accounts as materialized (
      select match_length, array(
        select id from subscribers
        where tenant_id = ${tenantId} and length(account_no) = match_length and ${matchPrefix(accountNoKey, search)}
        order by ${accountNoKey} limit ${MAX_SORTED_SUBSCRIBER_COUNT + 1}
      ) as subscriber_ids
      from ${selectLengths(sql`subscribers`, sql`account_no`, search)} as match_length
    )
    select id, is_ont, match_length, false as is_in_stock, serial_key
    from accounts
    cross join lateral (
      select id, ${IS_ONT} as is_ont, ${SERIAL_KEY} as serial_key from devices
      where tenant_id = ${tenantId} and subscriber_id = any(subscriber_ids)
      order by is_ont desc, serial_key limit ${limit}
    ) as matches
    where cardinality(subscriber_ids) between 1 and ${MAX_SORTED_SUBSCRIBER_COUNT}
    union all
    select id, is_ont, match_length, false, serial_key
    from accounts
    cross join ${BOOLEAN_VALUES} as is_ont
    cross join lateral (
      select id, ${SERIAL_KEY} as serial_key from devices
      where tenant_id = ${tenantId} and length(subscriber_account_no) = match_length and ${IS_ONT} = is_ont
        and ${matchPrefix(buildSearchKey(sql`subscriber_account_no`), search)}
      order by serial_key limit ${limit}
    ) as matches
    where cardinality(subscriber_ids) > ${MAX_SORTED_SUBSCRIBER_COUNT}`;
}

export function buildDeviceSearchStatement(tenantId: string, query: DeviceSearchQuery): SQL {
  // The subquery hides the id from the planner, which expects no rows for a tenant that its statistics lack,
  // and then takes any index that starts with tenant_id.
  const search = { ...query, tenantId: sql`(select ${tenantId}::uuid)` };
  const matchLists = [selectSerialMatches(search), selectModelMatches(search)];
  // A device in stock has no subscriber.
  if (query.state !== 'stock') matchLists.push(selectAccountNoMatches(search));

  return sql`
    select device.*
    from (
      select id, is_ont, min(match_length) as match_length, is_in_stock, serial_key
      from ((${sql.join(matchLists, sql`) union all (`)})) as matches
      group by id, is_ont, is_in_stock, serial_key
      order by ${RANK_ORDER} limit ${query.limit}
    ) as best_matches
    cross join lateral (
      select id, serial, pon_serial as "ponSerial", mac_address as "macAddress", model, kind, state,
        subscriber_id as "subscriberId", subscriber_account_no as "accountNo"
      from devices where tenant_id = ${search.tenantId} and id = best_matches.id limit 1
    ) as device
    order by ${RANK_ORDER}`;
}

/** Lists the devices whose serial, model or account number starts with `query.q`, ignoring case. */
export async function searchDevices(
  database: Executor,
  tenantId: string,
  query: DeviceSearchQuery,
): Promise<DeviceMatch[]> {
  const { rows } = await database.execute<DeviceMatch>(buildDeviceSearchStatement(tenantId, query));
  return rows;
}
