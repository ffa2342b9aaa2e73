import { randomUUID } from 'node:crypto';
import { Collection } from '../Collection';
import type { TenantScope } from '../scopes';

export const groups = new Collection<{ id: string; name: string }>('Group');

export function getGroupId(scope: TenantScope, name: string): string {
  return groups.getRowBy(scope, 'name', name).id;
}

export function seedGroups(scope: TenantScope, names: string[]): void {
  for (const name of names) groups.insertRow(scope, { id: randomUUID(), name });
}
