import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/showToast';
import { useOutageSync } from '@/hooks/events/useOutages';
import { usePushRegistration } from '@/hooks/events/usePushRegistration';
import { useRefreshOnPush } from '@/hooks/events/useRefreshOnPush';
import { useOpenTask } from '@/hooks/tasks/useOpenTask';
import { useServices } from '@/hooks/useServices';
import type { TaskMessage } from '@/services/platform/PushService';

const CHANGE_ICONS: Record<TaskMessage['change'], LucideIcon> = {
  assigned: ClipboardPlus,
  reassigned: UserRoundMinus,
  rescheduled: CalendarClock,
  cancelled: Ban,
  several: ClipboardList,
};

/** Keeps tasks, events and outages current while it is mounted, and announces each change of a task. */
export function RealtimeListener(): null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTask = useOpenTask();
  const { pushService } = useServices();
  useRefreshOnPush();
  usePushRegistration();
  useOutageSync();

  const showTaskToast = useEffectEvent((message: TaskMessage): (() => void) => {
    const icon = CHANGE_ICONS[message.change];
    if (message.change === 'several') {
      const onPress = (): void => navigation.navigate('Home', { screen: 'Tasks' }, { pop: true });
      return showToast({
        icon,
        message: t('events.push.several'),
        action: { label: t('events.push.view'), onPress },
      });
    }
    const { change, taskId, taskType, subscriberName } = message;
    return showToast({
      icon,
      message: t(`events.push.${change}`, { type: t(`tasks.type.${taskType}`), name: subscriberName }),
      action: { label: t('events.push.open'), onPress: () => openTask(taskId) },
    });
  });

  useEffect(() => {
    let dismissToast: (() => void) | undefined;
    const unsubscribe = pushService.onMessage((message) => {
      if (message.type !== 'task') return;
      dismissToast?.();
      dismissToast = showTaskToast(message);
    });
    return () => {
      unsubscribe();
      dismissToast?.();
    };
  }, [pushService]);

  return null;
}
