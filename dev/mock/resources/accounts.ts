import { randomUUID } from 'node:crypto';
import type { Profile, Tenant, User } from '@/types/api';
import { LIMITS } from '../../../server/src/limits';
import seedAccounts from '../../seed/tenants.json';
import { Collection } from '../Collection';
import { ProblemError } from '../http/problems';
import { definePublicRoute, defineUserRoute, getBearerToken, type Route } from '../http/routes';
import type { SeedScope, ServerState, TenantScope, UserScope, WriteScope } from '../scopes';
import { getGroupId, seedGroups } from './groups';

const SESSION_DURATION_SECONDS = 12 * 60 * 60;

type SeedTenant = Pick<Tenant, 'name' | 'timezone' | 'messagingEnabled'> & {
  directory: string;
  groups: string[];
  users: { email: string; name: string; role: string; groups?: string[] }[];
};

export type TenantOverrides = Partial<Pick<Tenant, 'timezone'>>;

export const users = new Collection<User>('User');

function seedTenant({ directory, groups, users: seedUsers, ...settings }: SeedTenant): SeedScope {
  const { pageSize, ...limits } = LIMITS;
  const tenant: Tenant = {
    id: randomUUID(),
    currency: 'USD',
    phoneRegion: 'US',
    technicianFinancialAccessEnabled: false,
    limits,
    ...settings,
  };
  const scope: SeedScope = { store: new Map(), tenant, directory };
  seedGroups(scope, groups);
  for (const { email, name, role, groups: groupNames = [] } of seedUsers) {
    users.insertRow(scope, {
      id: randomUUID(),
      tenantId: tenant.id,
      email,
      name,
      role: role as User['role'],
      groupIds: groupNames.map((groupName) => getGroupId(scope, groupName)),
    });
  }
  return scope;
}

export function seedTenants(overrides: TenantOverrides): SeedScope[] {
  return seedAccounts.tenants.map((tenant) => seedTenant({ ...tenant, ...overrides }));
}

/** Builds the scope of a write that the user with `email` made in the app at `actionTime`. */
export function buildWriteScope(scope: TenantScope, email: string, actionTime: string): WriteScope {
  return { ...scope, user: users.getRowBy(scope, 'email', email), actionTime };
}

export function getProfile({ user, tenant }: UserScope): Profile {
  return { user, tenant };
}

function findUserScope({ tenantScopes }: ServerState, email: string): UserScope | undefined {
  return tenantScopes
    .flatMap((scope) => users.listRows(scope).map((user) => ({ ...scope, user })))
    .find(({ user }) => user.email === email.toLowerCase());
}

export const accountRoutes: Route[] = [
  definePublicRoute('logIn', ({ body }, state) => {
    const scope = findUserScope(state, body.email);
    if (!scope || body.password !== seedAccounts.password) {
      throw new ProblemError(401, 'invalid_credentials', 'The email or the password is incorrect.');
    }
    const token = randomUUID();
    const expiresAt = new Date(Date.now() + SESSION_DURATION_SECONDS * 1000).toISOString();
    state.sessionsByToken.set(token, { scope, expiresAt });
    return { token, expiresAt, expiresInSeconds: SESSION_DURATION_SECONDS, ...getProfile(scope) };
  }),
  defineUserRoute('logOut', (_scope, _input, { request, state }) => {
    state.sessionsByToken.delete(getBearerToken(request));
    return {};
  }),
  defineUserRoute('getProfile', getProfile),
];
