import { desc, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { buildProjection, selectChildren } from '../../database/projections.js';
import { defineJsonQuery } from '../../database/json-queries.js';
import { matchRecordKey, matchRecordKeys } from '../../database/prepared-query.js';
import { orders, subscribers, textMessages, tickets } from '../../database/schema/index.js';
import { SUBSCRIBER_DEVICES_PROJECTION } from '../devices/devices.projections.js';
import { ORDER_PROJECTION } from '../orders/orders.projections.js';
import { TEXT_PROJECTION } from '../texts/texts.projections.js';
import { TICKET_SUMMARY_PROJECTION } from '../tickets/tickets.projections.js';
import type { Subscriber, SubscriberAccount } from './subscriber-account.schemas.js';
import { SUBSCRIBER_SUMMARY_FIELDS } from './subscribers.projections.js';

const RECENT_TEXT_COUNT = 20;

const ACCOUNT_FIELDS = {
  ...SUBSCRIBER_SUMMARY_FIELDS,
  email: subscribers.email,
  devices: SUBSCRIBER_DEVICES_PROJECTION,
  orders: selectChildren(ORDER_PROJECTION, subscribers, orders.subscriberId, {
    orderBy: [desc(orders.createdAt), desc(orders.number)],
  }),
  openTickets: selectChildren(TICKET_SUMMARY_PROJECTION, subscribers, tickets.subscriberId, {
    where: sql`${tickets.status} in ('open', 'pending')`,
    orderBy: [desc(tickets.createdAt), tickets.id],
  }),
  texts: selectChildren(TEXT_PROJECTION, subscribers, textMessages.subscriberId, {
    orderBy: [desc(textMessages.sequenceNumber)],
    limit: RECENT_TEXT_COUNT,
  }),
};

const queryAccounts = defineJsonQuery(
  'list_accounts',
  buildProjection(ACCOUNT_FIELDS),
  sql`${subscribers} where ${matchRecordKeys(subscribers)} order by ${subscribers.accountNo}`,
);

const queryFinancialFields = defineJsonQuery(
  'find_financial_fields',
  buildProjection({ balanceCents: subscribers.balanceCents, lastPaymentAt: subscribers.lastPaymentAt }),
  sql`${subscribers} where ${matchRecordKey(subscribers)}`,
);

/** Lists the accounts in `ids` by account number, without their financial fields. */
export function listAccounts(
  database: Executor,
  tenantId: string,
  ids: string[],
): Promise<SubscriberAccount[]> {
  return queryAccounts(database, { tenantId, ids });
}

export async function findFinancialFields(
  database: Executor,
  tenantId: string,
  id: string,
): Promise<Pick<Subscriber, 'balanceCents' | 'lastPaymentAt'> | undefined> {
  const [financialFields] = await queryFinancialFields(database, { tenantId, id });
  return financialFields;
}
