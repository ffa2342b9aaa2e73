import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/ui/StackScreen';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useTenantClock } from '@/hooks/useTenantClock';
import type { Task } from '@/types/api';
import { joinDetails } from '@/utils/joinDetails';
import { describeDueTime } from '@/utils/taskDetail/describeDueTime';
import { LatestTaskStatusPill } from './LatestTaskStatusPill';

interface TaskFrameProps {
  task: Task;
  footer?: ReactNode;
  children: ReactNode;
}

export function TaskFrame({ task, footer, children }: TaskFrameProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dueTime = describeDueTime(task.dueAt, useTenantClock());
  // A narrow header would split or truncate the number, which `TaskLinks` also shows.
  const orderNumber = useIsNarrowScreen() ? null : task.orderNumber;
  return (
    <StackScreen
      hasScrollingTitle
      title={t(`tasks.type.${task.type}`)}
      subtitle={joinDetails(dueTime, orderNumber ?? undefined)}
      trailing={<LatestTaskStatusPill />}
      onBack={() => navigation.goBack()}
      footer={footer}
    >
      {children}
    </StackScreen>
  );
}
