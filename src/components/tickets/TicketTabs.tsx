import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/theme';
import { useAttachments } from '@/hooks/attachments/useAttachments';
import type { Ticket } from '@/types/tickets';

/** The screen width, at 100% text, below which the tabs with their long labels would wrap. */
const MIN_LONG_LABELS_WIDTH = 300;
const TABS = ['details', 'notes', 'attachments'] as const;
export type TicketTab = (typeof TABS)[number];

interface TicketTabsProps {
  ticket: Ticket;
  selectedTab: TicketTab;
  onSelect: (tab: TicketTab) => void;
}

export function TicketTabs({ ticket, selectedTab, onSelect }: TicketTabsProps): ReactElement {
  const { t } = useTranslation();
  const attachmentCount = useAttachments({ type: 'ticket', id: ticket.id }).attachments.length;
  const { width, fontScale } = useWindowDimensions();
  const hasShortLabels = width / fontScale < MIN_LONG_LABELS_WIDTH;
  const itemCounts = { details: 0, notes: ticket.notes.length, attachments: attachmentCount };
  const options = TABS.map((tab) => {
    const label = t(`tickets.detail.${tab === 'attachments' && hasShortLabels ? 'attachmentsShort' : tab}`);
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
