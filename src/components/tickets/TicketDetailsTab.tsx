import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OutageBanner } from '@/components/events/OutageBanner';
import { runQueueAction } from '@/components/queue/runQueueAction';
import { TYPE_ICONS } from '@/components/tasks/taskAppearance';
import { Avatar } from '@/components/ui/Avatar';
import { IconBadge } from '@/components/ui/IconBadge';
import { KeyValueRow } from '@/components/ui/KeyValueRow';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useOpenTask } from '@/hooks/tasks/useOpenTask';
import { useTicketCommands } from '@/hooks/tickets/useTicketCommands';
import { useTenantClock } from '@/hooks/useTenantClock';
import type { Ticket } from '@/types/tickets';
import { describeSubscriber } from '@/utils/tickets/describeSubscriber';
import { listPriorityOptions, listStatusOptions } from '@/utils/tickets/listTicketFields';
import { ChoiceChips } from './ChoiceChips';

/** A tap on a status or a priority queues that change at once. */
export function TicketDetailsTab({
  ticket,
  isBlocked,
}: {
  ticket: Ticket;
  isBlocked: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTask = useOpenTask();
  const { formatDateTime } = useTenantClock();
  const { changeField } = useTicketCommands(ticket);
  const { subscriber, task } = ticket;

  return (
    <>
      <ChoiceChips
        label={t('tickets.field.status')}
        options={listStatusOptions()}
        value={ticket.status}
        disabled={isBlocked}
        onChange={(status) => void runQueueAction(() => changeField('status', status))}
      />
      <ChoiceChips
        label={t('tickets.field.priority')}
        options={listPriorityOptions()}
        value={ticket.priority}
        disabled={isBlocked}
        onChange={(priority) => void runQueueAction(() => changeField('priority', priority))}
      />
      <SectionHeader title={t('tickets.field.subscriber')} />
      <OutageBanner groupId={subscriber.groupId} />
      <ListCard>
        <ListRow
          leading={<Avatar name={subscriber.name} />}
          title={subscriber.name}
          subtitle={describeSubscriber(subscriber)}
          chevron
          onPress={() => navigation.navigate('SubscriberAccount', { subscriberId: subscriber.id })}
        />
      </ListCard>
      {task && (
        <>
          <SectionHeader title={t('tickets.detail.task')} />
          <ListCard>
            <ListRow
              leading={<IconBadge icon={TYPE_ICONS[task.type]} />}
              title={t(`tasks.type.${task.type}`)}
              subtitle={t('tickets.detail.taskDue', { time: formatDateTime(task.dueAt) })}
              chevron
              onPress={() => openTask(task.id)}
            />
          </ListCard>
        </>
      )}
      <SectionHeader title={t('tickets.title')} />
      <ListCard>
        <KeyValueRow label={t('tickets.field.subject')} value={ticket.subject} />
        <KeyValueRow label={t('tickets.detail.creator')} value={ticket.creatorName} />
        <KeyValueRow label={t('tickets.detail.createdAt')} value={formatDateTime(ticket.createdAt)} />
      </ListCard>
    </>
  );
}
