import { randomBytes } from 'node:crypto';
import { createTenant, createUser } from './accounts';
import { insertRows, runDataOperation, type Row } from './rows';

/** Turns single sign-on on for `tenant` with a new domain, and creates a technician in that domain. */
export async function createSignOnUser(tenant: Row, localPart = 'sam'): Promise<Row> {
  const domain = `cedarvalley-${randomBytes(3).toString('hex')}.example`;
  await runDataOperation('enableSignOn', tenant.id, domain);
  return createUser(tenant, { email: `${localPart}@${domain}` });
}

/** Creates a tenant with four groups, three users and `extraUserCount` more. Returns its administrator. */
export async function createStaffedTenant(extraUserCount = 0): Promise<Row> {
  const tenant = await createTenant({ messagingEnabled: true, timezone: 'America/Chicago' });
  const tenantId = tenant.id;
  const admin = await createUser(tenant, { name: 'Alex Brennan', role: 'admin' });
  const clerk = await createUser(tenant, { name: 'Noor Khalil', role: 'office' });
  const technician = await createSignOnUser(tenant);
  const groupNames = ['North ring', 'Harbor', 'Downtown', 'Rural east'];
  const groups = await insertRows(
    'groups',
    groupNames.map((name) => ({ tenantId, name })),
  );
  const buildMemberships = (user, memberGroups) =>
    memberGroups.map((group) => ({ tenantId, userId: user.id, groupId: group.id }));
  await insertRows('userGroups', [
    ...buildMemberships(admin, groups),
    ...buildMemberships(clerk, [groups[2]]),
    ...buildMemberships(technician, groups.slice(0, 2)),
  ]);

  const extraUsers = Array.from({ length: extraUserCount }, (_, index) => ({
    tenantId,
    name: `Zoë Featherstonehaugh-Villanueva ${String(index).padStart(3, '0')}`,
    email: `zoe.${index}@${tenantId}.example`,
    role: 'technician',
    isActive: index !== 1,
  }));
  if (extraUsers.length > 0) await insertRows('users', extraUsers);
  return admin;
}
