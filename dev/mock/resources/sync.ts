import { defineUserRoute, type Route } from '../http/routes';
import { getProfile } from './accounts';
import { getAccount } from './subscriberRoutes';
import { listOfflineTasks } from './tasks';
import { listOfflineTickets } from './ticketRoutes';

export const syncRoutes: Route[] = [
  defineUserRoute('getSyncSnapshot', (scope, { query }) => {
    const tasks = listOfflineTasks(scope, query.taskIds?.split(',') ?? []);
    const subscribers = [...new Set(tasks.map((task) => task.subscriberId))]
      .map((id) => getAccount(scope, id))
      .sort((left, right) => left.accountNo.localeCompare(right.accountNo));
    return { ...getProfile(scope), tasks, subscribers, tickets: listOfflineTickets(scope, tasks) };
  }),
];
