import { useNavigation } from '@react-navigation/native';
import TicketIcon from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WaitingMark } from '@/components/queue/WaitingMark';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useUnsentChanges } from '@/hooks/queue/useUnsentChanges';
import { useTenantClock } from '@/hooks/useTenantClock';
import { isChangeOfKind } from '@/services/queue/processDefinitions';
import type { TicketSummary } from '@/types/tickets';
import { joinDetails } from '@/utils/joinDetails';
import { STATUS_TONES } from './ticketAppearance';
import { TicketStatusPill } from './TicketStatusPill';

/** A ticket in the list of another record. It opens the ticket, unless its task has yet to send it. */
export function TicketSummaryRow({ ticket }: { ticket: TicketSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useTenantClock();
  const changes = useUnsentChanges() ?? [];
  const { id, subject, status, priority, createdAt } = ticket;
  const escalation = changes.find(
    (change) => isChangeOfKind(change, 'task_escalation') && change.payload.ticketId === id,
  );
  return (
    <ListRow
      leading={<IconBadge icon={TicketIcon} tone={STATUS_TONES[status]} />}
      title={subject}
      subtitle={
        <View style={styles.details}>
          <TicketStatusPill status={status} />
          <WaitingMark
            changes={changes.filter((change) => change === escalation || change.recordId === id)}
          />
          <Text variant="metadata" color="textMuted">
            {joinDetails(priority === 'high' && t('tickets.highPriority'), formatDateTime(createdAt))}
          </Text>
        </View>
      }
      chevron={!escalation}
      onPress={escalation ? undefined : () => navigation.navigate('TicketDetail', { ticketId: id })}
    />
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, paddingTop: SPACING.tiny },
});
