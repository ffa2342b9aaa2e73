import type { Command } from 'commander';
import type { Database } from '../database/connection.js';
import { NotFoundError } from '../http/problems.js';
import { parseInput } from '../http/schemas.js';
import {
  findGroup,
  groupRecordSchema,
  listGroups,
  upsertGroup,
  type Group,
} from '../modules/groups/groups.service.js';
import { getTenantByIdOrName } from '../modules/tenants/tenants.service.js';
import { buildAction, createTenantOption, type CommandOutput } from './command-action.js';
import { formatTable } from './text-output.js';

interface GroupOptions {
  tenant: string;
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
  database: Database,
  { tenant: tenantName, name, newName }: GroupOptions,
): Promise<CommandOutput> {
  const tenant = await getTenantByIdOrName(database, tenantName);
  const record = parseInput(groupRecordSchema, { name, newName }, 'options');
  if (newName && !(await findGroup(database, tenant.id, record.name)))
    throw new NotFoundError('Group', `"${name}"`);

  const result = await upsertGroup({ database, tenant }, record);
  if (!('row' in result)) throw new Error(result.message);
  return { result: result.row, text: formatGroups([result.row]) };
}

async function runListGroups(database: Database, options: { tenant: string }): Promise<CommandOutput> {
  const tenant = await getTenantByIdOrName(database, options.tenant);
  const groups = await listGroups(database, tenant.id);
  return { result: groups, text: formatGroups(groups) };
}

export function addGroupCommands(program: Command): void {
  program
    .command('create-group')
    .description('create a group, unless it exists')
    .addOption(createTenantOption())
    .requiredOption('--name <name>', 'the name, unique in the tenant')
    .action(buildAction(runSaveGroup));
  program
    .command('update-group')
    .description('rename a group')
    .addOption(createTenantOption())
    .requiredOption('--name <name>', 'the current name')
    .requiredOption('--new-name <name>', 'the new name')
    .action(buildAction(runSaveGroup));
  program
    .command('list-groups')
    .description("list a tenant's groups")
    .addOption(createTenantOption())
    .action(buildAction(runListGroups));
}
