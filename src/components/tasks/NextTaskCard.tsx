import { useNavigation } from '@react-navigation/native';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressSegments } from '@/components/ui/ProgressSegments';
import { Text } from '@/components/ui/Text';
import type { TenantClock } from '@/hooks/useTenantClock';
import type { TaskSummary } from '@/types/api';
import { joinDetails } from '@/utils/joinDetails';
import { formatDueTime } from '@/utils/tasks/formatDueTime';
import { findTextRefusal } from '@/utils/texts/findTextRefusal';
import { showDirections, startCall } from './contactActions';

interface NextTaskCardProps {
  task: TaskSummary;
  completedCount: number;
  totalCount: number;
  clock: TenantClock;
  onOpen: () => void;
}

export function NextTaskCard({
  task,
  completedCount,
  totalCount,
  clock,
  onOpen,
}: NextTaskCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: subscriberId, name, address, phone } = task.subscriber;
  const isInProgress = task.status === 'in_progress';
  const status = t(isInProgress ? 'tasks.next.in_progress' : 'tasks.next.open');
  const progress = t('tasks.next.progress', { completedCount, totalCount });

  return (
    <HeroCard testID="next-task">
      <Text variant="overline" color="onAccent">
        {totalCount > 0 ? t('tasks.next.heading', { status, progress }) : status}
      </Text>
      {totalCount > 0 && (
        <ProgressSegments onAccent label={progress} completedCount={completedCount} totalCount={totalCount} />
      )}
      <View style={styles.summary}>
        <Text variant="title" color="onAccent">
          {name}
        </Text>
        <Text color="onAccent">{joinDetails(t(`tasks.type.${task.type}`), formatDueTime(task, clock))}</Text>
        {address ? <Text color="onAccent">{address}</Text> : null}
      </View>
      <View style={styles.actions}>
        <Button
          variant="inverse"
          size="compact"
          label={t(isInProgress ? 'tasks.next.continue' : 'tasks.next.openTask')}
          onPress={onOpen}
          style={styles.mainAction}
        />
        <View style={styles.contactActions}>
          {address ? (
            <IconButton
              variant="onAccent"
              icon={Navigation}
              label={t('tasks.next.directions')}
              onPress={() => showDirections(address)}
            />
          ) : null}
          {phone ? (
            <IconButton
              variant="onAccent"
              icon={Phone}
              label={t('tasks.next.call')}
              onPress={() => startCall(phone)}
            />
          ) : null}
          {!findTextRefusal(task.subscriber) && (
            <IconButton
              variant="onAccent"
              icon={MessageSquare}
              label={t('texts.action.textSubscriber')}
              onPress={() => navigation.navigate('TextSubscriber', { subscriberId, taskId: task.id })}
            />
          )}
        </View>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  contactActions: { flexDirection: 'row', gap: 6 },
  mainAction: { flexGrow: 1 },
});
