import type { Command } from 'commander';
import { buildTextSchema, idInputSchema, parseInput } from '../http/schemas.js';
import {
  createApiKey,
  listApiKeys,
  revokeApiKey,
  type ApiKeySummary,
} from '../modules/api-keys/api-keys.service.js';
import {
  buildTenantAction,
  createTenantOption,
  type CommandOutput,
  type TenantScope,
} from './command-action.js';
import { formatTable } from './text-output.js';

function formatApiKeys(apiKeys: ApiKeySummary[]): string {
  return formatTable(
    ['ID', 'NAME', 'CREATED', 'REVOKED'],
    apiKeys.map(({ id, name, createdAt, revokedAt }) => [id, name, createdAt, revokedAt ?? '']),
  );
}

async function runCreateApiKey(
  { database, tenant }: TenantScope,
  options: { name: string },
): Promise<CommandOutput> {
  const apiKey = await createApiKey(
    database,
    tenant.id,
    parseInput(buildTextSchema(200).trim().min(1), options.name, '--name'),
  );
  return {
    result: apiKey,
    text: `Created API key ${apiKey.id}. Store it now; it cannot be shown again:\n${apiKey.key}`,
  };
}

async function runListApiKeys({ database, tenant }: TenantScope): Promise<CommandOutput> {
  const apiKeys = await listApiKeys(database, tenant.id);
  return { result: apiKeys, text: formatApiKeys(apiKeys) };
}

async function runRevokeApiKey(
  { database, tenant }: TenantScope,
  options: { id: string },
): Promise<CommandOutput> {
  const apiKey = await revokeApiKey(database, tenant.id, parseInput(idInputSchema, options.id, '--id'));
  return { result: apiKey, text: formatApiKeys([apiKey]) };
}

export function addApiKeyCommands(program: Command): void {
  program
    .command('create-api-key')
    .description('create a key for the provider API and print it once')
    .addOption(createTenantOption())
    .option('--name <name>', 'what the key is for', 'Provider system')
    .action(buildTenantAction(runCreateApiKey));
  program
    .command('list-api-keys')
    .description("list a tenant's API keys, without their secrets")
    .addOption(createTenantOption())
    .action(buildTenantAction(runListApiKeys));
  program
    .command('revoke-api-key')
    .description('refuse a key from now on')
    .addOption(createTenantOption())
    .requiredOption('--id <id>', 'the id that list-api-keys shows')
    .action(buildTenantAction(runRevokeApiKey));
}
