import { Option, type Command } from 'commander';
import type { Database } from '../database/connection.js';
import { parseInput } from '../http/schemas.js';
import { listTenants, updateTenant, type TenantRow } from '../modules/tenants/tenants.repository.js';
import { tenantInputSchema } from '../modules/tenants/tenants.schemas.js';
import { createTenant, getTenantByIdOrName } from '../modules/tenants/tenants.service.js';
import { buildAction, createSwitchOption, createTenantOption, type CommandOutput } from './command-action.js';
import { formatSwitch, formatTable } from './text-output.js';

interface SettingOptions {
  messaging?: boolean;
  technicianFinancialAccess?: boolean;
}

function addSettingOptions(command: Command, isNewTenant: boolean): Command {
  const describeDefault = (value: string) => (isNewTenant ? ` (default: ${value})` : '');
  return command
    .addOption(
      new Option('--name <name>', "the provider's name, as the app shows it").makeOptionMandatory(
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
    .option('--messaging-sender-number <number>', 'the number that service texts are sent from')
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
    technicianFinancialAccessEnabled: options.technicianFinancialAccess,
  };
}

function formatTenants(tenants: TenantRow[]): string {
  return formatTable(
    ['ID', 'NAME', 'TIME ZONE', 'CURRENCY', 'PHONE REGION', 'MESSAGING', 'TECHNICIAN FINANCIAL ACCESS'],
    tenants.map((tenant) => [
      tenant.id,
      tenant.name,
      tenant.timezone,
      tenant.currency,
      tenant.phoneRegion,
      formatSwitch(tenant.messagingEnabled),
      formatSwitch(tenant.technicianFinancialAccessEnabled),
    ]),
  );
}

async function runCreateTenant(database: Database, options: SettingOptions): Promise<CommandOutput> {
  const tenant = await createTenant(
    database,
    parseInput(tenantInputSchema, convertOptions(options), 'options'),
  );
  return { result: tenant, text: `Created tenant "${tenant.name}" with id ${tenant.id}.` };
}

async function runUpdateTenant(
  database: Database,
  options: SettingOptions & { tenant: string },
): Promise<CommandOutput> {
  const changes = parseInput(tenantInputSchema.partial(), convertOptions(options), 'options');
  const { id, name } = await getTenantByIdOrName(database, options.tenant);
  await updateTenant(database, id, { name, ...changes });
  const tenant = await getTenantByIdOrName(database, id);
  return { result: tenant, text: formatTenants([tenant]) };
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
    .action(buildAction(runUpdateTenant));
  program.command('list-tenants').description('list the tenants').action(buildAction(runListTenants));
}
