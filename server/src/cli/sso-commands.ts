import type { Command } from 'commander';
import { parseInput } from '../http/schemas.js';
import { encryptionKeySchema } from '../integrations/oidc/oidc-settings.js';
import {
  configureProvider,
  getProviderSummary,
  type ProviderSummary,
} from '../modules/sso/sso-providers.service.js';
import { deleteProvider } from '../modules/sso/sso.repository.js';
import { providerInputSchema } from '../modules/sso/sso.schemas.js';
import {
  buildTenantAction,
  createTenantOption,
  parseOptions,
  type CommandOutput,
  type TenantScope,
} from './command-action.js';
import { readPassword } from './password-input.js';
import { formatTable } from './text-output.js';

function buildOutput(provider: ProviderSummary): CommandOutput {
  const row = [provider.issuer, provider.clientId, provider.domains.join(', ')];
  return { result: provider, text: formatTable(['ISSUER', 'CLIENT ID', 'DOMAINS'], [row]) };
}

async function runConfigureSso({ database, tenant }: TenantScope, options: object): Promise<CommandOutput> {
  const encryptionKey = parseInput(encryptionKeySchema, process.env.SSO_ENCRYPTION_KEY, 'SSO_ENCRYPTION_KEY');
  const clientSecret = await readPassword('client secret');
  const input = parseOptions(providerInputSchema, options, { clientSecret });
  return buildOutput(await configureProvider(database, encryptionKey, tenant.id, input));
}

async function runShowSso({ database, tenant }: TenantScope): Promise<CommandOutput> {
  return buildOutput(await getProviderSummary(database, tenant.id));
}

async function runDisableSso({ database, tenant }: TenantScope): Promise<CommandOutput> {
  const { id, name } = tenant;
  await deleteProvider(database, id);
  return { result: { id }, text: `Single sign-on is off for ${name}.` };
}

export function addSsoCommands(program: Command): void {
  program
    .command('configure-sso')
    .description("set a tenant's identity provider; the client secret is read from standard input")
    .addOption(createTenantOption())
    .requiredOption('--issuer <url>', 'the https issuer identifier of the OpenID Connect provider')
    .requiredOption('--client-id <id>', 'the client id that the provider issued')
    .requiredOption('--domains <domains...>', 'all of the email domains that sign on with this provider')
    .action(buildTenantAction(runConfigureSso));
  program
    .command('show-sso')
    .description("show a tenant's identity provider, without its secret")
    .addOption(createTenantOption())
    .action(buildTenantAction(runShowSso));
  program
    .command('disable-sso')
    .description("remove a tenant's identity provider and its secret")
    .addOption(createTenantOption())
    .action(buildTenantAction(runDisableSso));
}
