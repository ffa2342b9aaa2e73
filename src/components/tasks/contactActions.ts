import { showToast } from '@/components/ui/showToast';
import { i18n } from '@/locales/i18n';
import { callNumber, openDirections } from '@/services/platform/externalApps';

export function showDirections(address: string): void {
  openDirections(address).catch(() =>
    showToast({ message: i18n.t('tasks.contact.directionsFailed', { address }) }),
  );
}

export function startCall(phone: string): void {
  callNumber(phone).catch(() => showToast({ message: i18n.t('tasks.contact.callFailed', { phone }) }));
}
