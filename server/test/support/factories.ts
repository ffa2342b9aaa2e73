import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import {
  devices,
  orders,
  subscribers,
  tasks,
  taskTemplates,
  users,
} from '../../src/database/schema/index.js';
import { hashPassword } from '../../src/modules/accounts/credentials.js';
import * as tenantService from '../../src/modules/tenants/tenants.service.js';
import { database } from './test-server.js';

export async function insertRow(table, values) {
  const [row] = await database.insert(table).values(values).returning();
  return row;
}

export function createTenant(values = {}) {
  return tenantService.createTenant(database, {
    name: 'Cedar Valley Fiber',
    timezone: 'America/Chicago',
    ...values,
  });
}

export function createUser(tenant, values = {}) {
  return insertRow(users, {
    tenantId: tenant.id,
    name: 'Sam Whitaker',
    email: `${randomUUID()}@example.com`,
    role: 'technician',
    ...values,
  });
}

export function createSubscriber(tenant, values = {}) {
  return insertRow(subscribers, {
    tenantId: tenant.id,
    accountNo: randomUUID(),
    name: 'Dana Okafor',
    phone: '+12025550143',
    address: '418 Alder Street',
    plan: 'Fiber 1 Gig',
    ...values,
  });
}

export function createDevice(tenant, values = {}) {
  return insertRow(devices, {
    tenantId: tenant.id,
    serial: randomUUID(),
    model: 'HG8245H',
    kind: 'ONT',
    ...values,
  });
}

export function createOrder(subscriber, values = {}) {
  return insertRow(orders, {
    tenantId: subscriber.tenantId,
    subscriberId: subscriber.id,
    number: randomUUID(),
    type: 'New service',
    ...values,
  });
}

/** Creates a task for `assignee`: by default an Assign Hardware task in progress, for a new subscriber. */
export async function createTask(assignee, values = {}) {
  const { tenantId } = assignee;
  const { type = 'assign_hardware', status = 'in_progress' } = values;
  const now = new Date().toISOString();
  const template = await database.query.taskTemplates.findFirst({
    where: and(eq(taskTemplates.tenantId, tenantId), eq(taskTemplates.type, type)),
  });
  return insertRow(tasks, {
    tenantId,
    type,
    status,
    templateId: template.id,
    assigneeId: assignee.id,
    subscriberId: values.subscriberId ?? (await createSubscriber({ id: tenantId })).id,
    dueAt: now,
    startedAt: status === 'open' ? null : now,
    completedAt: status === 'completed' ? now : null,
    ...values,
  });
}

export const TEST_PASSWORD = 'correct horse battery';

export async function createUserWithPassword(tenant, values = {}) {
  return createUser(tenant, { passwordHash: await hashPassword(TEST_PASSWORD), ...values });
}

/** Creates a device that is installed at the subscriber of `task`. */
export function createInstalledDevice(task, values = {}) {
  return createDevice(
    { id: task.tenantId },
    { state: 'installed', subscriberId: task.subscriberId, ...values },
  );
}

export function buildNote(body = 'Gate code is 4412.') {
  return { id: randomUUID(), body };
}
