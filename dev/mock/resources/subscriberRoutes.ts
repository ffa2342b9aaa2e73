import type { StoredAccount, Subscriber } from '@/types/subscribers';
import { MAX_RESULT_COUNT } from '@/utils/subscribers/searchText';
import { hasFinancialAccess } from '@/utils/subscribers/hasFinancialAccess';
import { rankSubscribers } from '@/utils/subscribers/rankSubscribers';
import { compareNewestFirst, isUnresolved } from '@/utils/tickets/ticketRules';
import { defineUserRoute, type Route } from '../http/routes';
import type { TenantScope, UserScope } from '../scopes';
import { listDevicesBy } from './devices';
import { listSubscriberOrders } from './orderRoutes';
import { subscriberDetails, subscribers } from './subscribers';
import { listRecentTexts } from './texts';
import { tickets } from './tickets';

export function getAccount(scope: TenantScope, id: string): StoredAccount {
  return {
    ...subscribers.getRow(scope, id),
    email: subscriberDetails.getRow(scope, id).email,
    devices: listDevicesBy(scope, 'subscriberId', id),
    orders: listSubscriberOrders(scope, id),
    openTickets: tickets
      .listRows(scope)
      .filter((ticket) => ticket.subscriberId === id && isUnresolved(ticket))
      .sort(compareNewestFirst),
    texts: listRecentTexts(scope, id),
  };
}

function getSubscriber(scope: UserScope, id: string): Subscriber {
  return { ...getAccount(scope, id), ...(hasFinancialAccess(scope) && subscriberDetails.getRow(scope, id)) };
}

export const subscriberRoutes: Route[] = [
  defineUserRoute('searchSubscribers', (scope, { query }) => ({
    items: rankSubscribers(subscribers.listRows(scope), query.q).slice(0, MAX_RESULT_COUNT),
  })),
  defineUserRoute('getSubscriber', (scope, { params }) => getSubscriber(scope, params.id)),
];
