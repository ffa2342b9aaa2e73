import { z } from 'zod';
import { defineUserRoute, type Route } from '../../http/route.js';
import { idInputSchema } from '../../http/schemas.js';
import { LIMITS } from '../../limits.js';
import { profileSchema } from '../accounts/accounts.schemas.js';
import { getProfile } from '../accounts/accounts.service.js';
import { taskSchema } from '../tasks/tasks.schemas.js';
import { listOfflineTasks } from '../tasks/tasks.service.js';

const syncQuerySchema = z.object({
  taskIds: z
    .string()
    .transform((value) => (value ? value.split(',') : []))
    .pipe(z.array(idInputSchema).max(LIMITS.pageSize))
    .optional()
    .describe('Comma-separated ids of further tasks to include, such as reassigned or cancelled ones.'),
});

export const syncRoutes: Route[] = [
  defineUserRoute(
    {
      operationId: 'getSyncSnapshot',
      summary: "Read the user's offline data: tasks from overdue to seven days ahead.",
      method: 'get',
      path: '/sync',
      query: syncQuerySchema,
      response: z.object({ ...profileSchema.shape, tasks: z.array(taskSchema) }).meta({ id: 'SyncSnapshot' }),
    },
    async (scope, { query }) => {
      const [profile, tasks] = await Promise.all([
        getProfile(scope),
        listOfflineTasks(scope, query.taskIds ?? []),
      ]);
      return { ...profile, tasks };
    },
  ),
];
