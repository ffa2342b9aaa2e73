import type { Actor } from '../../http/authentication.js';
import { NotFoundError } from '../../http/problems.js';
import type { UserScope } from '../../http/route.js';
import type { Subscriber } from './subscriber-account.schemas.js';
import { findFinancialFields, listAccounts } from './subscribers.repository.js';

function hasFinancialAccess({ user, tenant }: Actor): boolean {
  return user.role !== 'technician' || tenant.technicianFinancialAccessEnabled;
}

export async function getSubscriber({ database, actor }: UserScope, id: string): Promise<Subscriber> {
  const [[account], financialFields] = await Promise.all([
    listAccounts(database, actor.tenant.id, [id]),
    hasFinancialAccess(actor) ? findFinancialFields(database, actor.tenant.id, id) : undefined,
  ]);
  if (!account) throw new NotFoundError('Subscriber', id);
  return { ...account, ...financialFields };
}
