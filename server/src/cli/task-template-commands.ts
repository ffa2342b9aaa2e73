import { json } from 'node:stream/consumers';
import { Option, type Command } from 'commander';
import { taskType } from '../database/schema/index.js';
import { parseInput } from '../http/schemas.js';
import { templateFieldsInputSchema } from '../modules/task-templates/template-input.schemas.js';
import {
  createTemplateVersion,
  listCurrentTemplates,
  type TemplateRow,
} from '../modules/task-templates/task-templates.repository.js';
import type { TaskType } from '../modules/tasks/tasks.schemas.js';
import {
  buildTenantAction,
  createTenantOption,
  type CommandOutput,
  type TenantScope,
} from './command-action.js';
import { getErrorMessage } from './failures.js';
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
  { database, tenant }: TenantScope,
  options: { type: TaskType },
): Promise<CommandOutput> {
  const input = await json(process.stdin).catch((cause: unknown) => {
    throw new Error(`Expected a JSON array of fields on standard input: ${getErrorMessage(cause)}`, {
      cause,
    });
  });
  const fields = parseInput(templateFieldsInputSchema, input, 'fields');
  const template = await createTemplateVersion(database, tenant.id, options.type, fields);
  return { result: template, text: formatTemplates([template]) };
}

async function runListTemplates({ database, tenant }: TenantScope): Promise<CommandOutput> {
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
    .action(buildTenantAction(runCreateTemplate));
  program
    .command('list-task-templates')
    .description('list the form that new tasks of each type get; --json includes every property')
    .addOption(createTenantOption())
    .action(buildTenantAction(runListTemplates));
}
