import { InvalidArgumentError, Option, type Command } from 'commander';
import type { z } from 'zod';
import { connectDatabase, type Database } from '../database/connection.js';
import { ValidationError } from '../http/problems.js';
import { createLogger } from '../logger.js';
import type { TenantRow } from '../modules/tenants/tenants.repository.js';
import { getTenantByIdOrName } from '../modules/tenants/tenants.service.js';
import { DatabaseUnavailableError, getErrorMessage } from './failures.js';

export interface CommandOutput {
  /** What `--json` prints. */
  result: object;
  text: string;
}

export interface TenantScope {
  database: Database;
  tenant: TenantRow;
}

async function openDatabase(): Promise<Database> {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl || !URL.canParse(databaseUrl)) {
    throw new DatabaseUnavailableError(
      'DATABASE_URL is not set or not valid; expected postgres://user:password@host:5432/database, with the password percent-encoded.',
    );
  }
  const database = connectDatabase(databaseUrl, createLogger('silent'));
  try {
    await database.$client.query('select 1');
    return database;
  } catch (error) {
    throw new DatabaseUnavailableError(
      `Cannot connect to the database that DATABASE_URL names: ${getErrorMessage(error)}`,
    );
  }
}

/** Builds a commander action that connects, calls `runCommand` and prints its output. */
export function buildAction<Options>(
  runCommand: (database: Database, options: Options, operands: string[]) => Promise<CommandOutput>,
): (this: Command) => Promise<void> {
  return async function runAction() {
    const options = this.optsWithGlobals();
    const database = await openDatabase();
    try {
      const { result, text } = await runCommand(database, options as Options, this.args);
      console.log(options.json ? JSON.stringify(result, null, 2) : text);
    } finally {
      await database.$client.end();
    }
  };
}

/** Builds the action of a command that has the option of `createTenantOption`. */
export function buildTenantAction<Options>(
  runCommand: (scope: TenantScope, options: Options, operands: string[]) => Promise<CommandOutput>,
): (this: Command) => Promise<void> {
  return buildAction<Options & { tenant: string }>(async (database, options, operands) =>
    runCommand({ database, tenant: await getTenantByIdOrName(database, options.tenant) }, options, operands),
  );
}

/** Parses `options` and the `secrets` from standard input. An error names an option as the user types it. */
export function parseOptions<Schema extends z.ZodType>(
  schema: Schema,
  options: object,
  secrets: Record<string, string | undefined> = {},
): z.output<Schema> {
  const { data, error } = schema.safeParse({ ...options, ...secrets });
  if (!error) return data;
  throw new ValidationError(
    error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      const flag = `--${name.replace(/[A-Z]/g, '-$&').toLowerCase()}`;
      return { field: name in secrets ? name : flag, message };
    }),
  );
}

export function createTenantOption(): Option {
  return new Option('--tenant <id-or-name>', 'the id or the name of the tenant').makeOptionMandatory();
}

/** Creates an option that is true when given alone, and otherwise takes `on` or `off`. */
export function createSwitchOption(flag: string, description: string): Option {
  return new Option(`${flag} [on|off]`, description).preset('on').argParser((value) => {
    if (value !== 'on' && value !== 'off') throw new InvalidArgumentError('Expected "on" or "off".');
    return value === 'on';
  });
}
