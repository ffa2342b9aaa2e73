import { z } from 'zod';
import { defineUserRoute, type Route } from '../../http/route.js';
import { idInputSchema } from '../../http/schemas.js';
import { LIMITS } from '../../limits.js';
import { profileSchema } from '../accounts/accounts.schemas.js';
import { getProfile } from '../accounts/accounts.service.js';
import { subscriberAccountSchema } from '../subscribers/subscriber-account.schemas.js';
import { listAccounts } from '../subscribers/subscribers.repository.js';
import { taskSchema } from '../tasks/tasks.schemas.js';
import { listOfflineTasks } from '../tasks/tasks.service.js';
import { listTicketsByIds } from '../tickets/tickets.repository.js';
import { ticketSchema } from '../tickets/tickets.schemas.js';

const syncQuerySchema = z.object({
  taskIds: z
    .string()
    .transform((value) => (value ? value.split(',') : []))
    .pipe(z.array(idInputSchema).max(LIMITS.pageSize))
    .optional()
    .describe('Comma-separated ids of further tasks to include, such as reassigned or cancelled ones.'),
});

const syncSnapshotSchema = z
  .object({
    ...profileSchema.shape,
    tasks: z.array(taskSchema),
    subscribers: z
      .array(subscriberAccountSchema)
      .describe('The accounts of `tasks`, without financial fields.'),
    tickets: z.array(ticketSchema).describe('The tickets that `tasks` and `subscribers` list.'),
  })
  .meta({ id: 'SyncSnapshot' });

export const syncRoutes: Route[] = [
  defineUserRoute(
    {
      operationId: 'getSyncSnapshot',
      summary:
        "Read the user's offline data: tasks from overdue to seven days ahead, with their accounts, orders and tickets.",
      method: 'get',
      path: '/sync',
      query: syncQuerySchema,
      response: syncSnapshotSchema,
    },
    async (scope, { query }) => {
      const [profile, tasks] = await Promise.all([
        getProfile(scope),
        listOfflineTasks(scope, query.taskIds ?? []),
      ]);
      const subscriberIds = tasks.map((task) => task.subscriberId);
      const subscribers = await listAccounts(scope.database, scope.actor.tenant.id, subscriberIds);
      const ticketIds = [
        ...tasks.flatMap((task) => task.tickets),
        ...subscribers.flatMap((account) => account.openTickets),
      ].map((ticket) => ticket.id);
      const tickets = await listTicketsByIds(scope.database, scope.actor.tenant.id, ticketIds);
      return { ...profile, tasks, subscribers, tickets };
    },
  ),
];
