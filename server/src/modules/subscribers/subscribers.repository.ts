import { and, desc, eq, inArray } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { devices, subscribers, tickets } from '../../database/schema/index.js';
import { listSubscriberOrders } from '../orders/orders.repository.js';
import { listRecentTexts } from '../texts/texts.repository.js';
import type { Subscriber, SubscriberAccount } from './subscriber-account.schemas.js';

function listOpenTickets(
  database: Executor,
  tenantId: string,
  subscriberIds: string[],
): Promise<SubscriberAccount['openTickets']> {
  return database
    .select()
    .from(tickets)
    .where(
      and(
        eq(tickets.tenantId, tenantId),
        inArray(tickets.subscriberId, subscriberIds),
        inArray(tickets.status, ['open', 'pending']),
      ),
    )
    .orderBy(desc(tickets.createdAt), tickets.id);
}

/** Lists the accounts in `ids` by account number, without their financial fields. */
export async function listAccounts(
  database: Executor,
  tenantId: string,
  ids: string[],
): Promise<SubscriberAccount[]> {
  if (ids.length === 0) return [];
  const [rows, orders, openTickets, texts] = await Promise.all([
    database.query.subscribers.findMany({
      columns: { balanceCents: false, lastPaymentAt: false },
      where: and(eq(subscribers.tenantId, tenantId), inArray(subscribers.id, ids)),
      orderBy: subscribers.accountNo,
      with: { devices: { orderBy: devices.serial } },
    }),
    listSubscriberOrders(database, tenantId, ids),
    listOpenTickets(database, tenantId, ids),
    listRecentTexts(database, tenantId, ids),
  ]);
  return rows.map((row) => {
    const isOfAccount = ({ subscriberId }: { subscriberId: string }): boolean => subscriberId === row.id;
    return {
      ...row,
      orders: orders.filter(isOfAccount),
      openTickets: openTickets.filter(isOfAccount),
      texts: texts.filter(isOfAccount),
    };
  });
}

export function findFinancialFields(
  database: Executor,
  tenantId: string,
  id: string,
): Promise<Pick<Subscriber, 'balanceCents' | 'lastPaymentAt'> | undefined> {
  return database.query.subscribers.findFirst({
    columns: { balanceCents: true, lastPaymentAt: true },
    where: and(eq(subscribers.tenantId, tenantId), eq(subscribers.id, id)),
  });
}
