import type { Executor } from '../../database/connection.js';
import { taskTemplates, taskType, tenants } from '../../database/schema/index.js';
import { DEFAULT_TEMPLATE_FIELDS } from '../task-templates/default-templates.js';

export type TenantRow = typeof tenants.$inferSelect;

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
