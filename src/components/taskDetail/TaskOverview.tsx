import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OutageBanner } from '@/components/events/OutageBanner';
import { Banner } from '@/components/ui/Banner';
import { useTenantClock } from '@/hooks/useTenantClock';
import type { Task } from '@/types/api';
import { describeDueTime } from '@/utils/taskDetail/describeDueTime';
import { isFinalTask } from '@/utils/taskDetail/taskAccess';
import { SubscriberCard } from './SubscriberCard';

/** Who the task is for, an outage there, its instructions, and a notice if it is rescheduled while on screen. */
export function TaskOverview({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const clock = useTenantClock();
  const [initialDueAt] = useState(task.dueAt);
  return (
    <>
      {!isFinalTask(task) && <OutageBanner groupId={task.subscriber.groupId} />}
      {task.dueAt !== initialDueAt && (
        <Banner
          tone="warning"
          icon={CalendarClock}
          message={t('taskDetail.banner.rescheduled', { due: describeDueTime(task.dueAt, clock) })}
        />
      )}
      <SubscriberCard taskId={task.id} subscriber={task.subscriber} />
      {task.instructions ? <Banner tone="info" icon={Info} message={task.instructions} /> : null}
    </>
  );
}
