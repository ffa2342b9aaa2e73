import { ProblemError } from '../http/problems';
import { defineUserRoute, type Route } from '../http/routes';
import { users } from './accounts';
import { groups } from './groups';

export const tenantRoutes: Route[] = [
  defineUserRoute('getTenantOverview', (scope) => {
    if (scope.user.role !== 'admin') {
      throw new ProblemError(403, 'forbidden', `The user has role "${scope.user.role}"; expected "admin".`);
    }
    const { limits, ...settings } = scope.tenant;
    const groupRows = [...groups.listRows(scope)].sort((first, second) =>
      first.name.localeCompare(second.name),
    );
    return {
      settings: { ...settings, singleSignOnEnabled: false },
      groups: groupRows.map((group) => group.name),
      users: [...users.listRows(scope)]
        .sort((first, second) => first.email.localeCompare(second.email))
        .map(({ tenantId, groupIds, ...user }) => ({
          ...user,
          isActive: true,
          groups: groupRows.filter((group) => groupIds.includes(group.id)).map((group) => group.name),
        })),
    };
  }),
];
