import { randomUUID } from 'node:crypto';
import type { Schemas } from '@/types/api';
import { Collection } from '../Collection';
import type { SeedScope, TenantScope } from '../scopes';
import { readSeedRecords } from '../seedFiles';
import { getGroupId } from './groups';

type Subscriber = Schemas['SubscriberSummary'];
type SeedSubscriber = Omit<Subscriber, 'id' | 'groupId'> & { group?: string };

export const subscribers = new Collection<Subscriber>('Subscriber');

export function getSubscriberId(scope: TenantScope, accountNo: string): string {
  return subscribers.getRowBy(scope, 'accountNo', accountNo).id;
}

export function seedSubscribers(scope: SeedScope): void {
  for (const record of readSeedRecords<SeedSubscriber>(scope, 'subscribers')) {
    const { accountNo, name, phone, address, plan, status, group } = record;
    const groupId = group ? getGroupId(scope, group) : null;
    subscribers.insertRow(scope, {
      id: randomUUID(),
      accountNo,
      name,
      phone,
      address,
      plan,
      status,
      groupId,
    });
  }
}
