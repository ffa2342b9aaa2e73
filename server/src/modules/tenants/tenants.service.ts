import type { Executor } from '../../database/connection.js';
import { taskTemplates, taskType, tenants } from '../../database/schema/index.js';
import { NotFoundError, ValidationError } from '../../http/problems.js';
import { DEFAULT_TEMPLATE_FIELDS } from '../task-templates/default-templates.js';
import { listTenantsByIdOrName, type TenantRow } from './tenants.repository.js';

/** Creates a tenant with the default template of each task type. */
export function createTenant(database: Executor, values: typeof tenants.$inferInsert): Promise<TenantRow> {
  return database.transaction(async (transaction) => {
    const [tenant] = await transaction.insert(tenants).values(values).returning();
    if (!tenant) throw new Error('INSERT INTO tenants returned no row.');
    await transaction.insert(taskTemplates).values(
      taskType.enumValues.map((type) => ({
        tenantId: tenant.id,
        type,
        version: 1,
        fields: DEFAULT_TEMPLATE_FIELDS[type],
      })),
    );
    return tenant;
  });
}

export async function getTenantByIdOrName(database: Executor, idOrName: string): Promise<TenantRow> {
  const matches = await listTenantsByIdOrName(database, idOrName);
  if (!matches[0]) throw new NotFoundError('Tenant', `"${idOrName}"`);
  if (matches.length > 1) {
    const ids = matches.map((tenant) => tenant.id).join(', ');
    throw new ValidationError([
      { field: 'tenant', message: `Several tenants are named "${idOrName}"; expected one of the ids ${ids}` },
    ]);
  }
  return matches[0];
}
