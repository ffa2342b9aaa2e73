import type { Command } from 'commander';
import { NotFoundError } from '../http/problems.js';
import {
  findGroup,
  groupRecordSchema,
  listGroups,
  upsertGroup,
  type Group,
} from '../modules/groups/groups.service.js';
import {
  buildTenantAction,
  createTenantOption,
  parseOptions,
  type CommandOutput,
  type TenantScope,
} from './command-action.js';
import { formatTable } from './text-output.js';

interface GroupOptions {
  name: string;
  newName?: string;
}

function formatGroups(groups: Group[]): string {
  return formatTable(
    ['ID', 'NAME'],
    groups.map(({ id, name }) => [id, name]),
  );
}

async function runSaveGroup(
  { database, tenant }: TenantScope,
  { name, newName }: GroupOptions,
): Promise<CommandOutput> {
  const record = parseOptions(groupRecordSchema, { name, newName });
  if (newName && !(await findGroup(database, tenant.id, record.name)))
    throw new NotFoundError('Group', `"${name}"`);

  const result = await upsertGroup({ database, tenant }, record);
  if (!('row' in result)) throw new Error(result.message);
  return { result: result.row, text: formatGroups([result.row]) };
}

async function runListGroups({ database, tenant }: TenantScope): Promise<CommandOutput> {
  const groups = await listGroups(database, tenant.id);
  return { result: groups, text: formatGroups(groups) };
}

export function addGroupCommands(program: Command): void {
  program
    .command('create-group')
    .description('create a group, unless it exists')
    .addOption(createTenantOption())
    .requiredOption('--name <name>', 'the name, unique in the tenant')
    .action(buildTenantAction(runSaveGroup));
  program
    .command('update-group')
    .description('rename a group')
    .addOption(createTenantOption())
    .requiredOption('--name <name>', 'the current name')
    .requiredOption('--new-name <name>', 'the new name')
    .action(buildTenantAction(runSaveGroup));
  program
    .command('list-groups')
    .description("list a tenant's groups")
    .addOption(createTenantOption())
    .action(buildTenantAction(runListGroups));
}
