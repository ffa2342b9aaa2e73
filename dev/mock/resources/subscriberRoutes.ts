import type { StoredAccount, Subscriber } from '@/types/subscribers';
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
      .filter(
        ({ subscriberId, status }) => subscriberId === id && (status === 'open' || status === 'pending'),
      )
      .sort((left, right) => right.createdAt.localeCompare(left.createdAt)),
    texts: listRecentTexts(scope, id),
  };
}

function getSubscriber(scope: UserScope, id: string): Subscriber {
  const hasFinancialAccess =
    scope.user.role !== 'technician' || scope.tenant.technicianFinancialAccessEnabled;
  return { ...getAccount(scope, id), ...(hasFinancialAccess && subscriberDetails.getRow(scope, id)) };
}

export const subscriberRoutes: Route[] = [
  defineUserRoute('getSubscriber', (scope, { params }) => getSubscriber(scope, params.id)),
];
