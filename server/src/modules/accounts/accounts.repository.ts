import { and, eq, getTableColumns, lt, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { buildProjection } from '../../database/projections.js';
import { defineJsonQuery } from '../../database/json-queries.js';
import { bindParameter, RECORD_ID, TENANT_ID } from '../../database/prepared-query.js';
import { CURRENT_TIME } from '../../database/schema/columns.js';
import { sessions, tenants, userGroups, users } from '../../database/schema/index.js';

type UserRow = typeof users.$inferSelect;

/** The signed-in user of a request. Every tenant id that a repository receives comes from here. */
export interface Actor {
  session: { tokenHash: string; expiresAt: string };
  user: Pick<UserRow, 'id' | 'tenantId' | 'name' | 'email' | 'role'>;
  tenant: typeof tenants.$inferSelect;
}

const ACTOR_PROJECTION = buildProjection({
  session: buildProjection({ tokenHash: sessions.tokenHash, expiresAt: sessions.expiresAt }),
  user: buildProjection({
    id: users.id,
    tenantId: users.tenantId,
    name: users.name,
    email: users.email,
    role: users.role,
  }),
  tenant: buildProjection(getTableColumns(tenants)),
});

const queryGroupIds = defineJsonQuery(
  'list_group_ids',
  sql<string>`${userGroups.groupId}`,
  sql`${userGroups} where tenant_id = ${TENANT_ID} and user_id = ${RECORD_ID}`,
);

const queryActors = defineJsonQuery(
  'list_actors',
  ACTOR_PROJECTION,
  sql`${sessions}
    join users on users.tenant_id = sessions.tenant_id and users.id = sessions.user_id
    join tenants on tenants.id = sessions.tenant_id
    where token_hash = any(${bindParameter('tokenHashes', 'text[]')}) and expires_at > now() and is_active`,
);

/** Returns the actor of each hash, in order, or undefined for a hash that has no valid session. */
export async function findActors(
  database: Executor,
  tokenHashes: readonly string[],
): Promise<(Actor | undefined)[]> {
  const actors = await queryActors(database, { tokenHashes });
  const actorsByHash = new Map(actors.map((actor) => [actor.session.tokenHash, actor]));
  return tokenHashes.map((tokenHash) => actorsByHash.get(tokenHash));
}

export async function findActor(database: Executor, tokenHash: string): Promise<Actor | undefined> {
  const [actor] = await findActors(database, [tokenHash]);
  return actor;
}

export async function findActiveUserByEmail(database: Executor, email: string): Promise<UserRow | undefined> {
  const [user] = await database
    .select()
    .from(users)
    .where(and(sql`lower(${users.email}) = lower(${email})`, eq(users.isActive, true)));
  return user;
}

/** Blocks a password reset until the transaction ends. Returns false if one has replaced `user.passwordHash`. */
export async function lockUserPassword(database: Executor, user: UserRow): Promise<boolean> {
  const [row] = await database
    .select({ passwordHash: users.passwordHash })
    .from(users)
    .where(and(eq(users.tenantId, user.tenantId), eq(users.id, user.id)))
    .for('share');
  return row?.passwordHash === user.passwordHash;
}

export function listGroupIds(database: Executor, tenantId: string, userId: string): Promise<string[]> {
  return queryGroupIds(database, { tenantId, id: userId });
}

/** Inserts the session and removes the user's expired ones. */
export async function insertSession(
  database: Executor,
  session: typeof sessions.$inferInsert,
): Promise<void> {
  await database
    .delete(sessions)
    .where(
      and(
        eq(sessions.tenantId, session.tenantId),
        eq(sessions.userId, session.userId),
        lt(sessions.expiresAt, CURRENT_TIME),
      ),
    );
  await database.insert(sessions).values(session);
}

export async function deleteSession(database: Executor, tokenHash: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}
