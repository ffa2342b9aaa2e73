import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { FullScreenModal } from '@/components/devices/FullScreenModal';
import { CardSegment } from '@/components/ui/CardSegment';
import { StackScreen } from '@/components/ui/StackScreen';
import { SPACING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';

interface AccountSectionModalProps {
  title: string;
  /** Each has a `key`. */
  rows: ReactElement[];
  onClose: () => void;
}

/** Lists a whole section, virtualized because a business account can have thousands of rows. */
export function AccountSectionModal({ title, rows, onClose }: AccountSectionModalProps): ReactElement {
  const paddingBottom = useBottomInset();
  return (
    <FullScreenModal label={title} onClose={onClose}>
      <StackScreen title={title} backVariant="close" onBack={onClose}>
        <FlashList
          // A device's row takes no focus, so a hardware keyboard could not scroll the list.
          tabIndex={0}
          data={rows}
          keyExtractor={(row) => String(row.key)}
          renderItem={({ item, index }) => (
            <CardSegment testID="account-row" isFirst={index === 0} isLast={index === rows.length - 1}>
              {item}
            </CardSegment>
          )}
          contentContainerStyle={{ paddingHorizontal: SPACING.page, paddingBottom }}
        />
      </StackScreen>
    </FullScreenModal>
  );
}
