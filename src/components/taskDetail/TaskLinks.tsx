import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TaskAttachmentsRow } from '@/components/attachments/TaskAttachmentsRow';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import type { Task } from '@/types/api';

interface TaskLinksProps {
  task: Task;
  /** Omitted where the task takes no escalation. */
  onEscalate?: () => void;
}

export function TaskLinks({ task: { id, orderId, orderNumber }, onEscalate }: TaskLinksProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard>
      <TaskAttachmentsRow taskId={id} />
      {orderId && (
        <ListRow
          leading={<IconBadge icon={Package} />}
          title={t('orders.taskLink', { number: orderNumber })}
          chevron
          onPress={() => navigation.navigate('OrderStatus', { orderId })}
        />
      )}
      {onEscalate && (
        <ListRow
          leading={<IconBadge icon={Flag} />}
          title={t('taskDetail.escalation.open')}
          chevron
          onPress={onEscalate}
        />
      )}
    </ListCard>
  );
}
