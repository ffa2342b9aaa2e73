import { Option, type Command } from 'commander';
import { userRole } from '../database/schema/index.js';
import { listUsers, type UserSummary } from '../modules/users/users.repository.js';
import { newUserSchema, userChangesSchema } from '../modules/users/users.schemas.js';
import { createUser, updateUser } from '../modules/users/users.service.js';
import {
  buildTenantAction,
  createSwitchOption,
  createTenantOption,
  parseOptions,
  type CommandOutput,
  type TenantScope,
} from './command-action.js';
import { readPassword } from './password-input.js';
import { formatSwitch, formatTable } from './text-output.js';

interface UserOptions {
  email: string;
  /** True when `--groups` is given with no name. */
  groups?: string[] | true;
  active?: boolean;
  resetPassword?: boolean;
}

function addUserOptions(command: Command, isNewUser: boolean): Command {
  return command
    .addOption(createTenantOption())
    .requiredOption('--email <email>', 'the sign-in email, unique across tenants')
    .addOption(new Option('--name <name>', 'the full name').makeOptionMandatory(isNewUser))
    .addOption(
      new Option('--role <role>', 'the role').choices(userRole.enumValues).makeOptionMandatory(isNewUser),
    )
    .option(
      '--groups [names...]',
      "all of the user's groups, separated by spaces; a new name creates the group",
    );
}

function convertOptions(options: UserOptions): object {
  return {
    ...options,
    groups: options.groups === true ? [] : options.groups,
    isActive: options.active,
  };
}

function formatUsers(users: UserSummary[]): string {
  return formatTable(
    ['ID', 'EMAIL', 'NAME', 'ROLE', 'ACTIVE', 'GROUPS'],
    users.map((user) => [
      user.id,
      user.email,
      user.name,
      user.role,
      formatSwitch(user.isActive),
      user.groups.join(', '),
    ]),
  );
}

async function runCreateUser(
  { database, tenant }: TenantScope,
  options: UserOptions,
): Promise<CommandOutput> {
  const newUser = parseOptions(newUserSchema, convertOptions(options), { password: await readPassword() });
  const user = await createUser(database, tenant.id, newUser);
  return { result: user, text: `Created ${user.role} ${user.email} with id ${user.id}.` };
}

async function runUpdateUser(
  { database, tenant }: TenantScope,
  options: UserOptions,
): Promise<CommandOutput> {
  const password = options.resetPassword ? await readPassword() : undefined;
  const changes = parseOptions(userChangesSchema, convertOptions(options), { password });
  const user = await updateUser(database, tenant.id, options.email, changes);
  return { result: user, text: formatUsers([user]) };
}

async function runListUsers({ database, tenant }: TenantScope): Promise<CommandOutput> {
  const users = await listUsers(database, tenant.id);
  return { result: users, text: formatUsers(users) };
}

export function addUserCommands(program: Command): void {
  addUserOptions(program.command('create-user'), true)
    .description('create a user; the password is read from standard input')
    .action(buildTenantAction(runCreateUser));
  addUserOptions(program.command('update-user'), false)
    .description('change, deactivate or reactivate a user, or reset the password')
    .addOption(createSwitchOption('--active', "allow sign-in; off also ends the user's sessions"))
    .option('--reset-password', "read a new password from standard input and end the user's sessions")
    .action(buildTenantAction(runUpdateUser));
  program
    .command('list-users')
    .description("list a tenant's users")
    .addOption(createTenantOption())
    .action(buildTenantAction(runListUsers));
}
