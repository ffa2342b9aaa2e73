import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { SPACING } from '@/constants/theme';
import { useOpenRecord } from '@/hooks/queue/useOpenRecord';
import { useRolledBackTickets } from '@/hooks/tickets/useRolledBackTickets';
import type { TicketListResult } from '@/hooks/tickets/useTicketList';

export function TicketListNotices({ list }: { list: TicketListResult }): ReactElement | null {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const creations = useRolledBackTickets();
  // With no entries, the empty state says the same.
  const state = list.entries.length > 0 ? list.state : undefined;
  if (creations.length === 0 && state !== 'offline' && state !== 'failed') return null;

  return (
    <View style={styles.notices}>
      {state === 'offline' && (
        <Banner tone="warning" icon={CloudOff} message={t('tickets.list.offlineNotice')} />
      )}
      {state === 'failed' && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={t('tickets.list.failedNotice')}
          onPress={list.refresh}
        />
      )}
      {creations.map((change) => (
        <Banner
          key={change.id}
          tone="danger"
          icon={TriangleAlert}
          message={t('tickets.list.rolledBack', { subject: change.payload.subject })}
          onPress={() => openRecord(change)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACING.small, paddingBottom: SPACING.medium },
});
