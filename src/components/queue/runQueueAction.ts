import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { showToast } from '@/components/ui/showToast';
import { i18n } from '@/locales/i18n';
import type { EnqueueResult } from '@/services/queue/ProcessQueue';

/**
 * Runs a local write to the queue and resolves with whether it took effect. It shows a toast if the write
 * failed or the record is blocked. A duplicate, such as a double tap, is silent.
 */
export async function runQueueAction(action: () => Promise<EnqueueResult | void>): Promise<boolean> {
  try {
    const result = await action();
    if (result === 'blocked') showToast({ icon: TriangleAlert, message: i18n.t('queue.toast.blocked') });
    return result !== 'blocked' && result !== 'duplicate';
  } catch {
    showToast({ icon: TriangleAlert, message: i18n.t('queue.toast.storageFailed') });
    return false;
  }
}
