import { i18n } from '@/locales/i18n';
import type { SubscriberSummary } from '@/types/subscribers';
import { joinDetails } from '@/utils/queue/joinDetails';

export function describeSubscriber({ accountNo, address }: SubscriberSummary): string {
  return joinDetails(i18n.t('tickets.accountNumber', { accountNo }), address);
}
