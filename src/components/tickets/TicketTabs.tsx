import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/theme';
import { useAttachmentCount } from '@/hooks/attachments/useAttachmentCount';
import type { Ticket } from '@/types/tickets';

const TABS = ['details', 'notes', 'attachments'] as const;
export type TicketTab = (typeof TABS)[number];

interface TicketTabsProps {
  ticket: Ticket;
  selectedTab: TicketTab;
  onSelect: (tab: TicketTab) => void;
}

export function TicketTabs({ ticket, selectedTab, onSelect }: TicketTabsProps): ReactElement {
  const { t } = useTranslation();
  const attachmentCount = useAttachmentCount({ type: 'ticket', id: ticket.id });
  const itemCounts = { details: 0, notes: ticket.notes.length, attachments: attachmentCount };
  const options = TABS.map((tab) => {
    const label = t(`tickets.detail.${tab}`);
    const itemCount = itemCounts[tab];
    return {
      value: tab,
      label: itemCount > 0 ? t('tickets.detail.tabWithCount', { label, itemCount }) : label,
    };
  });
  return (
    <View style={styles.tabs}>
      <SegmentedControl
        label={t('tickets.detail.tabs')}
        options={options}
        value={selectedTab}
        onChange={onSelect}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.medium },
});
