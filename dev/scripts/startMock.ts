import seedAccounts from '../seed/tenants.json';
import { ROOT_DIRECTORY } from './prerequisites';
import { runApiAndApp } from './runApiAndApp';

console.log(`Test logins (password: ${seedAccounts.password})`);
for (const tenant of seedAccounts.tenants) {
  for (const { email, role } of tenant.users)
    console.log(`${email.padEnd(30)}${role.padEnd(12)}${tenant.name}`);
}

void runApiAndApp('tsx dev/mock/main.ts', ROOT_DIRECTORY);
