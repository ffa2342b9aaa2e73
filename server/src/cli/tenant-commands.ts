import { Option, type Command } from 'commander';
import { sql } from 'drizzle-orm';
import type { Database, Executor } from '../database/connection.js';
import { ProblemError } from '../http/problems.js';
import {
  listTenants,
  listTenantsByIdOrName,
  updateTenant,
  type TenantRow,
} from '../modules/tenants/tenants.repository.js';
import { tenantInputSchema } from '../modules/tenants/tenants.schemas.js';
import { createTenant, getTenantByIdOrName } from '../modules/tenants/tenants.service.js';
import {
  buildAction,
  buildTenantAction,
  createSwitchOption,
  createTenantOption,
  parseOptions,
  type CommandOutput,
  type TenantScope,
} from './command-action.js';
import { formatSwitch, formatTable } from './text-output.js';

interface SettingOptions {
  messaging?: boolean;
  messagingSenderNumber?: string;
  technicianFinancialAccess?: boolean;
}

function addSettingOptions(command: Command, isNewTenant: boolean): Command {
  const describeDefault = (value: string) => (isNewTenant ? ` (default: ${value})` : '');
  return command
    .addOption(
      new Option('--name <name>', "the provider's unique name, as the app shows it").makeOptionMandatory(
        isNewTenant,
      ),
    )
    .addOption(
      new Option('--timezone <zone>', 'IANA time zone, such as America/Chicago').makeOptionMandatory(
        isNewTenant,
      ),
    )
    .option('--currency <code>', `ISO 4217 currency of balances${describeDefault('USD')}`)
    .option(
      '--phone-region <code>',
      `country of phone numbers that have no country code${describeDefault('US')}`,
    )
    .addOption(
      createSwitchOption('--messaging', `send texts through the messaging service${describeDefault('off')}`),
    )
    .option(
      '--messaging-sender-number <number>',
      "the number that service texts are sent from; '' for the gateway's default",
    )
    .addOption(
      createSwitchOption(
        '--technician-financial-access',
        `show balances to technicians${describeDefault('off')}`,
      ),
    );
}

function convertOptions(options: SettingOptions): object {
  return {
    ...options,
    messagingEnabled: options.messaging,
    messagingSenderNumber: options.messagingSenderNumber === '' ? null : options.messagingSenderNumber,
    technicianFinancialAccessEnabled: options.technicianFinancialAccess,
  };
}

function formatTenants(tenants: TenantRow[]): string {
  return formatTable(
    [
      'ID',
      'NAME',
      'TIME ZONE',
      'CURRENCY',
      'PHONE REGION',
      'MESSAGING',
      'TECHNICIAN FINANCIAL ACCESS',
      'SENDER NUMBER',
    ],
    tenants.map((tenant) => [
      tenant.id,
      tenant.name,
      tenant.timezone,
      tenant.currency,
      tenant.phoneRegion,
      formatSwitch(tenant.messagingEnabled),
      formatSwitch(tenant.technicianFinancialAccessEnabled),
      tenant.messagingSenderNumber ?? '',
    ]),
  );
}

/** Runs `write` unless another tenant has `name`. Released databases may hold duplicates, so no index enforces it. */
function withUniqueName<Result>(
  database: Database,
  { id, name }: { id?: string; name: string },
  write: (transaction: Executor) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('demarc.tenants'))`);
    const duplicate = (await listTenantsByIdOrName(transaction, name)).find((tenant) => tenant.id !== id);
    if (!duplicate) return write(transaction);
    throw new ProblemError(
      'duplicate_record',
      `Tenant "${duplicate.name}" already exists, with id ${duplicate.id}.`,
    );
  });
}

async function runCreateTenant(database: Database, options: SettingOptions): Promise<CommandOutput> {
  const values = parseOptions(tenantInputSchema, convertOptions(options));
  const tenant = await withUniqueName(database, values, (transaction) => createTenant(transaction, values));
  return { result: tenant, text: `Created tenant "${tenant.name}" with id ${tenant.id}.` };
}

async function runUpdateTenant(
  { database, tenant }: TenantScope,
  options: SettingOptions,
): Promise<CommandOutput> {
  const { id } = tenant;
  const changes = parseOptions(tenantInputSchema.partial(), convertOptions(options));
  const saveChanges = (executor: Executor) => updateTenant(executor, id, { name: tenant.name, ...changes });
  await (changes.name
    ? withUniqueName(database, { id, name: changes.name }, saveChanges)
    : saveChanges(database));
  const updatedTenant = await getTenantByIdOrName(database, id);
  return { result: updatedTenant, text: formatTenants([updatedTenant]) };
}

async function runListTenants(database: Database): Promise<CommandOutput> {
  const tenants = await listTenants(database);
  return { result: tenants, text: formatTenants(tenants) };
}

export function addTenantCommands(program: Command): void {
  addSettingOptions(program.command('create-tenant'), true)
    .description('create a tenant with the default task templates')
    .action(buildAction(runCreateTenant));
  addSettingOptions(program.command('update-tenant').addOption(createTenantOption()), false)
    .description("change a tenant's settings")
    .action(buildTenantAction(runUpdateTenant));
  program.command('list-tenants').description('list the tenants').action(buildAction(runListTenants));
}
