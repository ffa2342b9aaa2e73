import { InvalidArgumentError, Option, type Command } from 'commander';
import { connectDatabase, type Database } from '../database/connection.js';
import { createLogger } from '../logger.js';
import { DatabaseUnavailableError, getErrorMessage } from './failures.js';

export interface CommandOutput {
  /** What `--json` prints. */
  result: object;
  text: string;
}

async function openDatabase(): Promise<Database> {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) {
    throw new DatabaseUnavailableError(
      'DATABASE_URL is not set; expected postgres://user:password@host:5432/database.',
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
