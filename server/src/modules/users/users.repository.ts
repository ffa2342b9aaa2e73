import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { runJsonQuery } from '../../database/json-queries.js';
import { buildProjection, selectChildren, selectParent } from '../../database/projections.js';
import { groups, sessions, userGroups, users } from '../../database/schema/index.js';

export type UserSummary = Pick<
  typeof users.$inferSelect,
  'id' | 'tenantId' | 'email' | 'name' | 'role' | 'isActive'
> & { groups: string[] };

const GROUP_NAME = selectParent(groups.name, groups, userGroups.groupId);

const USER_SUMMARY_PROJECTION = buildProjection({
  id: users.id,
  tenantId: users.tenantId,
  email: users.email,
  name: users.name,
  role: users.role,
  isActive: users.isActive,
  groups: selectChildren(GROUP_NAME, users, userGroups.userId, { orderBy: [GROUP_NAME] }),
});

/** Lists the tenant's users, or only the one with `email`. */
export function listUsers(database: Executor, tenantId: string, email?: string): Promise<UserSummary[]> {
  const hasEmail = email === undefined ? undefined : sql`lower(${users.email}) = lower(${email})`;
  return runJsonQuery(
    database,
    USER_SUMMARY_PROJECTION,
    sql`${users} where ${and(eq(users.tenantId, tenantId), hasEmail)} order by ${users.email}`,
  );
}

export async function findPasswordHash(
  database: Executor,
  tenantId: string,
  id: string,
): Promise<string | null | undefined> {
  const [user] = await database
    .select({ passwordHash: users.passwordHash })
    .from(users)
    .where(and(eq(users.tenantId, tenantId), eq(users.id, id)));
  return user?.passwordHash;
}

/** Returns the new id, or undefined if a user of any tenant has the email. */
export async function insertUser(
  database: Executor,
  user: typeof users.$inferInsert,
): Promise<string | undefined> {
  const [row] = await database.insert(users).values(user).onConflictDoNothing().returning({ id: users.id });
  return row?.id;
}

export async function updateUserRow(
  database: Executor,
  tenantId: string,
  id: string,
  values: Partial<typeof users.$inferInsert>,
): Promise<void> {
  await database
    .update(users)
    .set(values)
    .where(and(eq(users.tenantId, tenantId), eq(users.id, id)));
}

export async function replaceUserGroups(
  database: Executor,
  tenantId: string,
  userId: string,
  groupIds: string[],
): Promise<void> {
  await database
    .delete(userGroups)
    .where(and(eq(userGroups.tenantId, tenantId), eq(userGroups.userId, userId)));
  if (groupIds.length === 0) return;
  await database
    .insert(userGroups)
    .values(groupIds.map((groupId) => ({ tenantId, userId, groupId })))
    .onConflictDoNothing();
}

export async function deleteUserSessions(
  database: Executor,
  tenantId: string,
  userId: string,
): Promise<void> {
  await database.delete(sessions).where(and(eq(sessions.tenantId, tenantId), eq(sessions.userId, userId)));
}
