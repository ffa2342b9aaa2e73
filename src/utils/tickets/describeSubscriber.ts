import { i18n } from '@/locales/i18n';
import type { SubscriberSummary } from '@/types/subscribers';

export function describeSubscriber({ accountNo, address }: SubscriberSummary): string {
  return `${i18n.t('subscribers.account.number', { accountNo })}\n${address}`.trim();
}
