import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/theme';
import { useAttachments } from '@/hooks/attachments/useAttachments';
import { useIsLargeText } from '@/hooks/useIsLargeText';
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
  const attachmentCount = useAttachments({ type: 'ticket', id: ticket.id }).attachments.length;
  const isLargeText = useIsLargeText();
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
      {isLargeText ? (
        // Segments would wrap, and a second pinned line leaves too little height for the content.
        <View role="radiogroup" aria-label={t('tickets.detail.tabs')}>
          <ChipRow>
            {options.map(({ value, label }) => (
              <Chip
                key={value}
                label={label}
                selected={value === selectedTab}
                onPress={() => onSelect(value)}
              />
            ))}
          </ChipRow>
        </View>
      ) : (
        <SegmentedControl
          label={t('tickets.detail.tabs')}
          options={options}
          value={selectedTab}
          onChange={onSelect}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.medium },
});
