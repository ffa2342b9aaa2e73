import { json } from 'node:stream/consumers';
import { Option, type Command } from 'commander';
import type { Database } from '../database/connection.js';
import { taskType } from '../database/schema/index.js';
import { parseInput } from '../http/schemas.js';
import { templateFieldsInputSchema } from '../modules/task-templates/template-input.schemas.js';
import {
  createTemplateVersion,
  listCurrentTemplates,
  type TemplateRow,
} from '../modules/task-templates/task-templates.repository.js';
import type { TaskType } from '../modules/tasks/tasks.schemas.js';
import { getTenantByIdOrName } from '../modules/tenants/tenants.service.js';
import { buildAction, createTenantOption, type CommandOutput } from './command-action.js';
import { formatTable } from './text-output.js';

function formatTemplates(templates: TemplateRow[]): string {
  return formatTable(
    ['TYPE', 'VERSION', 'FIELDS (* REQUIRED)'],
    templates.map(({ type, version, fields }) => [
      type,
      String(version),
      fields.map(({ key, required }) => (required ? `${key}*` : key)).join(', '),
    ]),
  );
}

async function runCreateTemplate(
  database: Database,
  options: { tenant: string; type: TaskType },
): Promise<CommandOutput> {
  const tenant = await getTenantByIdOrName(database, options.tenant);
  const input = await json(process.stdin).catch((cause: unknown) => {
    throw new Error('Expected a JSON array of fields on standard input.', { cause });
  });
  const fields = parseInput(templateFieldsInputSchema, input, 'fields');
  const template = await createTemplateVersion(database, tenant.id, options.type, fields);
  return { result: template, text: formatTemplates([template]) };
}

async function runListTemplates(database: Database, options: { tenant: string }): Promise<CommandOutput> {
  const tenant = await getTenantByIdOrName(database, options.tenant);
  const templates = await listCurrentTemplates(database, tenant.id);
  return { result: templates, text: formatTemplates(templates) };
}

export function addTaskTemplateCommands(program: Command): void {
  program
    .command('create-task-template')
    .alias('update-task-template')
    .description(
      "add a version of a task type's form, from JSON on standard input; existing tasks keep theirs",
    )
    .addOption(createTenantOption())
    .addOption(
      new Option('--type <type>', 'the task type').choices(taskType.enumValues).makeOptionMandatory(),
    )
    .action(buildAction(runCreateTemplate));
  program
    .command('list-task-templates')
    .description('list the form that new tasks of each type get; --json includes every property')
    .addOption(createTenantOption())
    .action(buildAction(runListTemplates));
}
