import { randomUUID } from 'node:crypto';
import type { Subscriber, SubscriberSummary } from '@/types/subscribers';
import { Collection } from '../Collection';
import type { SeedScope, TenantScope } from '../scopes';
import { readSeedRecords } from '../seedFiles';
import { getGroupId } from './groups';

type SubscriberDetails = Pick<Subscriber, 'id' | 'email' | 'balanceCents' | 'lastPaymentAt'>;
type SeedSubscriber = Omit<SubscriberSummary, 'id' | 'groupId'> &
  Partial<SubscriberDetails> & { group?: string };

export const subscribers = new Collection<SubscriberSummary>('Subscriber');

/** Kept apart, so that a response which embeds a row of `subscribers` holds no financial field. */
export const subscriberDetails = new Collection<SubscriberDetails>('Subscriber');

export function getSubscriberId(scope: TenantScope, accountNo: string): string {
  return subscribers.getRowBy(scope, 'accountNo', accountNo).id;
}

export function seedSubscribers(scope: SeedScope): void {
  for (const record of readSeedRecords<SeedSubscriber>(scope, 'subscribers')) {
    const { group, email = null, balanceCents = 0, lastPaymentAt = null, ...summary } = record;
    const id = randomUUID();
    subscribers.insertRow(scope, { ...summary, id, groupId: group ? getGroupId(scope, group) : null });
    subscriberDetails.insertRow(scope, { id, email, balanceCents, lastPaymentAt });
  }
}
