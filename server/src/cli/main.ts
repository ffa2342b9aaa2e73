import { Command } from 'commander';
import { addApiKeyCommands } from './api-key-commands.js';
import { EXIT_CODES, reportFailure } from './failures.js';
import { addGroupCommands } from './group-commands.js';
import { addImportCommand } from './import-command.js';
import { addSsoCommands } from './sso-commands.js';
import { addTaskTemplateCommands } from './task-template-commands.js';
import { addTenantCommands } from './tenant-commands.js';
import { addUserCommands } from './user-commands.js';

const program = new Command('admin')
  .description('Administers the Demarc database that DATABASE_URL names.')
  .option('--json', 'print the result as JSON')
  .configureHelp({ showGlobalOptions: true })
  .showHelpAfterError('Run the command with --help for its usage.')
  .addHelpText(
    'after',
    `\nExit codes: 0 success, ${EXIT_CODES.refused} input refused, ${EXIT_CODES.usage} wrong usage, ${EXIT_CODES.database} database unavailable or not migrated.`,
  )
  .exitOverride();

addTenantCommands(program);
addUserCommands(program);
addGroupCommands(program);
addTaskTemplateCommands(program);
addApiKeyCommands(program);
addSsoCommands(program);
addImportCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  process.exitCode = reportFailure(error, program.opts().json === true);
}
