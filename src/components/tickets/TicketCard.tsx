import TicketIcon from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WaitingMark } from '@/components/queue/WaitingMark';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { Pill } from '@/components/ui/Pill';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { TenantClock } from '@/hooks/useTenantClock';
import { joinDetails } from '@/utils/joinDetails';
import { formatCreationTime } from '@/utils/tickets/formatCreationTime';
import type { TicketEntry } from '@/utils/tickets/mergeTicketEntries';
import { PRIORITY_TONES, STATUS_TONES } from './ticketAppearance';
import { TicketStatusPill } from './TicketStatusPill';

interface TicketCardProps {
  entry: TicketEntry;
  clock: TenantClock;
  onPress: () => void;
}

export function TicketCard({ entry, clock, onPress }: TicketCardProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { subject, status, priority, subscriber, createdAt } = entry.record;
  return (
    <PressableSurface onPress={() => onPress()} style={styles.item}>
      <Card style={styles.card}>
        {!isLargeText && <IconBadge icon={TicketIcon} tone={STATUS_TONES[status]} />}
        <View style={styles.content}>
          <View style={styles.pills}>
            <TicketStatusPill status={status} />
            <Pill label={t(`tickets.priority.${priority}`)} tone={PRIORITY_TONES[priority]} />
            <WaitingMark changes={entry.unsentChanges} />
          </View>
          <Text variant="rowTitle" numberOfLines={isLargeText ? undefined : 3}>
            {subject}
          </Text>
          <Text variant="metadata" color="textMuted">
            {joinDetails(subscriber.name, formatCreationTime(createdAt, clock))}
          </Text>
        </View>
      </Card>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  item: { marginBottom: SPACING.small },
  card: { flexDirection: 'row', gap: SPACING.medium, paddingVertical: 13 },
  content: { flex: 1, gap: 2 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingBottom: 2 },
});
