import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import type { Tone } from '@/constants/theme';
import { useUploads } from '@/hooks/attachments/useUploads';
import { useUnsentChanges } from '@/hooks/queue/useUnsentChanges';
import { i18n } from '@/locales/i18n';
import { isBlocking } from '@/services/queue/queueRules';
import type { AttachmentView } from '@/types/attachments';
import type { UnsentChange } from '@/types/queue';
import { joinDetails } from '@/utils/joinDetails';

function describeQueue(
  changes: UnsentChange[] | undefined,
  uploads: AttachmentView[] | undefined,
): { subtitle: string; tone: Tone } {
  if (!changes || !uploads) return { subtitle: i18n.t('common.loading'), tone: 'neutral' };
  const unsentCount = changes.length + uploads.length;
  if (unsentCount === 0) return { subtitle: i18n.t('queue.empty.title'), tone: 'neutral' };

  const blockingCount =
    changes.filter(isBlocking).length + uploads.filter(({ state }) => state === 'failed').length;
  const waitingCount = unsentCount - blockingCount;
  return {
    subtitle: joinDetails(
      blockingCount > 0 && i18n.t('queue.count.blocked', { count: blockingCount }),
      waitingCount > 0 && i18n.t('queue.count.waiting', { count: waitingCount }),
    ),
    tone: blockingCount > 0 ? 'danger' : 'warning',
  };
}

/** The row of a `ListCard` that opens the Offline queue. */
export function QueueSummaryRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { subtitle, tone } = describeQueue(useUnsentChanges(), useUploads().data);
  return (
    <ListRow
      leading={<IconBadge icon={RefreshCw} tone={tone} />}
      title={t('queue.title')}
      subtitle={subtitle}
      chevron
      onPress={() => navigation.navigate('OfflineQueue')}
    />
  );
}
