import { desc, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { taskTemplates } from '../../database/schema/index.js';
import type { TaskType } from '../tasks/tasks.schemas.js';
import type { TemplateField } from './task-templates.schemas.js';

export type TemplateRow = typeof taskTemplates.$inferSelect;

/** Lists the highest version of each task type. */
export function listCurrentTemplates(database: Executor, tenantId: string): Promise<TemplateRow[]> {
  return database
    .selectDistinctOn([taskTemplates.type])
    .from(taskTemplates)
    .where(eq(taskTemplates.tenantId, tenantId))
    .orderBy(taskTemplates.type, desc(taskTemplates.version));
}

export async function createTemplateVersion(
  database: Executor,
  tenantId: string,
  type: TaskType,
  fields: TemplateField[],
): Promise<TemplateRow> {
  const version = sql`(select max(version) + 1 from task_templates where tenant_id = ${tenantId} and type = ${type})`;
  const [template] = await database
    .insert(taskTemplates)
    .values({ tenantId, type, version, fields })
    .returning();
  if (!template) throw new Error('INSERT INTO task_templates returned no row.');
  return template;
}
