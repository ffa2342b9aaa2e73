import { z } from 'zod';
import { ProblemError } from '../../http/problems.js';
import { defineUserRoute, type Route } from '../../http/route.js';
import { tenantSchema, userSchema } from '../accounts/accounts.schemas.js';
import { listGroups } from '../groups/groups.service.js';
import { findProvider } from '../sso/sso.repository.js';
import { listUsers } from '../users/users.repository.js';

const tenantUserSchema = userSchema
  .pick({ id: true, name: true, email: true, role: true })
  .extend({ isActive: z.boolean(), groups: z.array(z.string()) })
  .meta({ id: 'TenantUser' });

const tenantOverviewSchema = z
  .object({
    settings: tenantSchema.omit({ limits: true }).extend({ singleSignOnEnabled: z.boolean() }),
    groups: z.array(z.string()).describe('The names of the groups.'),
    users: z.array(tenantUserSchema),
  })
  .meta({ id: 'TenantOverview' });

export const tenantRoutes: Route[] = [
  defineUserRoute(
    {
      operationId: 'getTenantOverview',
      summary: "Read the tenant's settings, groups and users. For administrators.",
      method: 'get',
      path: '/tenant',
      response: tenantOverviewSchema,
    },
    async ({ database, actor: { user, tenant } }, _input, { relyingParty }) => {
      if (user.role !== 'admin') {
        throw new ProblemError('forbidden', `The user has role "${user.role}"; expected "admin".`);
      }
      const [provider, groups, users] = await Promise.all([
        findProvider(database, tenant.id),
        listGroups(database, tenant.id),
        listUsers(database, tenant.id),
      ]);
      return {
        settings: { ...tenant, singleSignOnEnabled: Boolean(relyingParty && provider) },
        groups: groups.map((group) => group.name),
        users,
      };
    },
  ),
];
