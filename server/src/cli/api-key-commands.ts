import type { Command } from 'commander';
import type { Database } from '../database/connection.js';
import { buildTextSchema, idInputSchema, parseInput } from '../http/schemas.js';
import {
  createApiKey,
  listApiKeys,
  revokeApiKey,
  type ApiKeySummary,
} from '../modules/api-keys/api-keys.service.js';
import { getTenantByIdOrName } from '../modules/tenants/tenants.service.js';
import { buildAction, createTenantOption, type CommandOutput } from './command-action.js';
import { formatTable } from './text-output.js';

function formatApiKeys(apiKeys: ApiKeySummary[]): string {
  return formatTable(
    ['ID', 'NAME', 'CREATED', 'REVOKED'],
    apiKeys.map(({ id, name, createdAt, revokedAt }) => [id, name, createdAt, revokedAt ?? '']),
  );
}

async function runCreateApiKey(
  database: Database,
  options: { tenant: string; name: string },
): Promise<CommandOutput> {
  const tenant = await getTenantByIdOrName(database, options.tenant);
  const apiKey = await createApiKey(
    database,
    tenant.id,
    parseInput(buildTextSchema(200).trim().min(1), options.name, 'name'),
  );
  return {
    result: apiKey,
    text: `Created API key ${apiKey.id}. Store it now; it cannot be shown again:\n${apiKey.key}`,
  };
}

async function runListApiKeys(database: Database, options: { tenant: string }): Promise<CommandOutput> {
  const tenant = await getTenantByIdOrName(database, options.tenant);
  const apiKeys = await listApiKeys(database, tenant.id);
  return { result: apiKeys, text: formatApiKeys(apiKeys) };
}

async function runRevokeApiKey(
  database: Database,
  options: { tenant: string; id: string },
): Promise<CommandOutput> {
  const tenant = await getTenantByIdOrName(database, options.tenant);
  const apiKey = await revokeApiKey(database, tenant.id, parseInput(idInputSchema, options.id, 'id'));
  return { result: apiKey, text: formatApiKeys([apiKey]) };
}

export function addApiKeyCommands(program: Command): void {
  program
    .command('create-api-key')
    .description('create a key for the provider API and print it once')
    .addOption(createTenantOption())
    .option('--name <name>', 'what the key is for', 'Provider system')
    .action(buildAction(runCreateApiKey));
  program
    .command('list-api-keys')
    .description("list a tenant's API keys, without their secrets")
    .addOption(createTenantOption())
    .action(buildAction(runListApiKeys));
  program
    .command('revoke-api-key')
    .description('refuse a key from now on')
    .addOption(createTenantOption())
    .requiredOption('--id <id>', 'the id that list-api-keys shows')
    .action(buildAction(runRevokeApiKey));
}
