import Ban from 'lucide-react-native/icons/ban';
import Lock from 'lucide-react-native/icons/lock';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useProfile } from '@/hooks/useAccount';
import { useTenantClock } from '@/hooks/useTenantClock';
import { isChangeOfKind } from '@/services/queue/processDefinitions';
import type { RecordView } from '@/services/queue/recordViews';
import type { Task } from '@/types/api';
import { getDateInZone } from '@/utils/dates';
import { joinDetails } from '@/utils/joinDetails';
import { canWriteTask } from '@/utils/taskDetail/taskAccess';

function CompletedBanner({
  view,
  completedAt,
}: {
  view: RecordView<Task>;
  completedAt: string;
}): ReactElement {
  const { t } = useTranslation();
  const { timeZone, today, formatDateTime } = useTenantClock();
  const isToday = getDateInZone(completedAt, timeZone) === today;
  const completion = t(isToday ? 'taskDetail.banner.completedToday' : 'taskDetail.banner.completedOtherDay', {
    time: formatDateTime(completedAt),
  });
  // Beside a change that was not saved, "saved to the office" would read as that change's outcome.
  if (view.blockingChange) return <Banner tone="neutral" icon={Lock} message={completion} />;

  const isWaiting = view.unsentChanges.some((change) =>
    isChangeOfKind(change, 'task_complete', 'assign_hardware'),
  );
  const delivery = t(isWaiting ? 'taskDetail.banner.waiting' : 'taskDetail.banner.saved');
  return (
    <Banner
      tone={isWaiting ? 'warning' : 'success'}
      icon={Lock}
      message={joinDetails(completion, delivery)}
    />
  );
}

interface TaskStateBannerProps {
  view: RecordView<Task>;
  /** Closes the form of a reassigned task. Omitted where no form is open. */
  onHandOver?: () => void;
}

/** Says that the task is completed, cancelled or someone else's. */
export function TaskStateBanner({ view, onHandOver }: TaskStateBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useProfile();
  const task = view.record;
  const name = task.assigneeName;

  if (task.completedAt) return <CompletedBanner view={view} completedAt={task.completedAt} />;
  if (task.cancelledAt) return <Banner tone="danger" icon={Ban} message={t('taskDetail.banner.cancelled')} />;
  if (task.assigneeId === user.id) return null;
  if (onHandOver && task.previousAssigneeIds.includes(user.id))
    return (
      <Banner tone="warning" icon={UserRound} message={t('taskDetail.banner.reassigned', { name })}>
        <Button
          variant="secondary"
          size="compact"
          label={t('taskDetail.banner.handOver')}
          onPress={onHandOver}
        />
      </Banner>
    );

  const messageKey = canWriteTask(task, user) ? 'otherAssignee' : 'otherAssigneeReadOnly';
  return <Banner tone="neutral" icon={UserRound} message={t(`taskDetail.banner.${messageKey}`, { name })} />;
}
