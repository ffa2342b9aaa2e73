import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WaitingMark } from '@/components/queue/WaitingMark';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Pill } from '@/components/ui/Pill';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { Text } from '@/components/ui/Text';
import { SPACING, type Colors } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { TenantClock } from '@/hooks/useTenantClock';
import type { TaskSummary } from '@/types/api';
import type { UnsentChange } from '@/types/queue';
import { formatDueTime } from '@/utils/tasks/formatDueTime';
import { isEscalated, isOverdue } from '@/utils/tasks/taskListRules';
import { getDisplayStatus, STATUS_TONES, TYPE_ICONS } from './taskAppearance';
import { TaskStatusPill } from './TaskStatusPill';

interface TaskRowProps {
  task: TaskSummary;
  unsentChanges?: UnsentChange[];
  clock: TenantClock;
  onPress: () => void;
}

export function TaskRow({ task, unsentChanges = [], clock, onPress }: TaskRowProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { name, address } = task.subscriber;
  const hasTicket = isEscalated(task);
  return (
    <PressableSurface onPress={() => onPress()}>
      <Card style={styles.card}>
        {!isLargeText && (
          <IconBadge icon={TYPE_ICONS[task.type]} tone={STATUS_TONES[getDisplayStatus(task)]} />
        )}
        <View style={styles.content}>
          <View style={styles.line}>
            <Text variant="metadata" color="textMuted">
              {t(`tasks.type.${task.type}`)}
            </Text>
            <TaskStatusPill task={task} />
          </View>
          <Text variant="rowTitle">{name}</Text>
          <View style={styles.line}>
            {address ? <Detail icon={MapPin} text={address} color="textMuted" /> : null}
            <Detail
              icon={Clock}
              text={formatDueTime(task, clock)}
              color={isOverdue(task, clock.now) ? 'danger' : 'textMuted'}
            />
          </View>
          {(hasTicket || unsentChanges.length > 0) && (
            <View style={styles.marks}>
              {hasTicket && <Pill icon={Flag} label={t('tasks.escalated')} />}
              <WaitingMark changes={unsentChanges} />
            </View>
          )}
        </View>
      </Card>
    </PressableSurface>
  );
}

function Detail({
  icon,
  text,
  color,
}: {
  icon: LucideIcon;
  text: string;
  color: keyof Colors;
}): ReactElement {
  return (
    <View style={styles.detail}>
      <Icon icon={icon} size={14} color={color} />
      <Text variant="metadata" color={color} style={styles.detailText}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.medium, paddingVertical: 13 },
  content: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
  detail: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 5, paddingTop: 2 },
  detailText: { flexShrink: 1 },
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.tiny, paddingTop: SPACING.small },
});
